import { once } from "node:events";
import { createServer } from "node:net";
import { parseArgs } from "node:util";
import { DEMO_HOST, DEMO_OBS_PASSWORD, DEMO_PORTS, PREVIEW_ORIGINS, PREVIEW_URL } from "./demo/addresses";
import { startDemoVenue } from "./demo/startDemoVenue";
import { spawnExpo } from "./expoCli";
import { listen } from "./fakes/listen";
import { startRelay } from "./relay/server";
import { runCommand } from "./runCommand";

/** Without this check Expo would ask for another port, which the relay would not accept as an origin. */
async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer();
  await listen(server, { port });
  await once(server.close(), "close");
}

runCommand(async () => {
  const { phone: isPhone } = parseArgs({ options: { phone: { type: "boolean" } } }).values;
  await assertPortIsFree(DEMO_PORTS.preview);
  await startDemoVenue(isPhone ? "0.0.0.0" : DEMO_HOST);

  if (isPhone) {
    console.log(
      `The stand-in devices are open to your network. On the phone, add a venue with this computer's`,
    );
    console.log(
      `address, port ${DEMO_PORTS.obs} and the password "${DEMO_OBS_PASSWORD}". Ctrl+C stops everything.`,
    );
  } else {
    await startRelay(DEMO_PORTS.relay, PREVIEW_ORIGINS);
    console.log(
      `Boothless preview: ${PREVIEW_URL} (a fresh install: ${PREVIEW_URL}/?empty). Ctrl+C stops everything.`,
    );
  }

  const targetArguments = isPhone ? ["--dev-client", "--lan"] : ["dev/preview", "--web", "--localhost"];
  const expo = spawnExpo(["start", ...targetArguments, "--port", String(DEMO_PORTS.preview)]);
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, "exit");
  process.exit(exitCode ?? 0);
});
