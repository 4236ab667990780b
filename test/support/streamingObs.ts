import { readFile } from "node:fs/promises";
import { startRealObs } from "./realObs";
import { findFreePort, spawnProgram } from "./realPrograms";
import { startTestObs } from "./testObs";
import { waitUntil } from "./waitUntil";

const TCP_STATE_LISTEN = "0A";

/** The listener serves one connection, so its readiness is read from the socket table, not by connecting. */
async function waitUntilListening(port: number) {
  const portSuffix = `:${port.toString(16).toUpperCase().padStart(4, "0")}`;
  await waitUntil(async () => {
    const socketTable = await readFile("/proc/net/tcp", "utf8");
    if (!socketTable.includes(`${portSuffix} 00000000:0000 ${TCP_STATE_LISTEN}`)) {
      throw new Error(`Nothing listens on port ${port}`);
    }
  });
}

/** Real OBS that streams to a loopback ffmpeg RTMP listener. `streamServer` is not running at first. */
export async function startRealStreamingObs({ isPausable = true } = {}) {
  const obs = await startRealObs({ output: isPausable ? {} : { RecQuality: "Stream" } });
  const rtmpPort = await findFreePort();
  const server = `rtmp://127.0.0.1:${rtmpPort}/live`;
  await obs.execute("SetStreamServiceSettings", {
    streamServiceType: "rtmp_custom",
    streamServiceSettings: { server, key: "key" },
  });
  let listener;
  const streamServer = {
    async start() {
      listener = spawnProgram("ffmpeg", [
        "-listen",
        "1",
        "-i",
        `${server}/key`,
        "-c",
        "copy",
        "-f",
        "null",
        "-",
      ]);
      await waitUntilListening(rtmpPort);
    },
    kill: () => listener.kill(),
  };
  return { ...obs, streamServer };
}

/** The stand-in, with the interface of `startRealStreamingObs`. */
export async function startFakeStreamingObs({ isPausable = true } = {}) {
  const obs = await startTestObs();
  const { stream, record } = obs.outputs;
  record.setPausable(isPausable);
  stream.setServerReachable(false);
  const streamServer = {
    start: async () => stream.setServerReachable(true),
    kill: async () => stream.setServerReachable(false, 6),
  };
  return { ...obs, streamServer };
}

/** Starts the "Stream" or the "Record" output at the computer, and waits until it is active. */
export async function startOutputAtComputer(obs, outputName: "Stream" | "Record") {
  await obs.execute(`Start${outputName}`);
  await waitUntil(async () => {
    const { outputActive } = await obs.execute(`Get${outputName}Status`);
    if (!outputActive) throw new Error(`${outputName} is not active`);
  });
}
