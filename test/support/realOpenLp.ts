import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { zipSync } from "fflate";
import { callOpenLp, readPushState } from "./openLpOperator";
import { createDesktop, findFreePort, formatIni, spawnProgram } from "./realPrograms";
import { PICTURE_BASE64, TEST_SERVICE } from "./testSlides";
import { waitUntil } from "./waitUntil";

const STARTUP_TIMEOUT_MS = 45_000;
const ITEM_TYPES = { text: 1, image: 2 };
/** Values of OpenLP's ItemCapabilities. */
const CAPABILITIES = { text: [1, 5, 13], image: [1, 5, 21, 26] };

/** An .osz file of TEST_SERVICE. Adding items through the API is unreliable. */
function buildServiceFile() {
  const picture = Buffer.from(PICTURE_BASE64, "base64");
  const pictureHash = createHash("sha256").update(picture).digest("hex");
  const pictureName = `${pictureHash}.png`;
  const items = TEST_SERVICE.map(({ title, plugin, slides }) => {
    const kind = plugin === "images" ? "image" : "text";
    const header = { name: plugin, title, type: ITEM_TYPES[kind], capabilities: CAPABILITIES[kind] };
    const data = slides.map(({ tag = null, text }) =>
      kind === "image"
        ? { title: text, file_hash: pictureHash, image: `images/thumbnails/${pictureName}` }
        : { verseTag: tag, raw_slide: text },
    );
    const requiredFields = { theme: null, footer: [], audit: "", notes: "", from_plugin: false };
    return { serviceitem: { header: { ...header, ...requiredFields }, data } };
  });
  const manifest = [{ openlp_core: { "lite-service": false, "openlp-servicefile-version": 3 } }, ...items];
  return zipSync({
    "service_data.osj": Buffer.from(JSON.stringify(manifest)),
    [pictureName]: picture,
    [`thumbnails/${pictureName}`]: picture,
  });
}

function getInstalledVersion() {
  const script = "import pkgutil; print(pkgutil.get_data('openlp', '.version').decode())";
  return execFileSync("/usr/bin/python3", ["-c", script], { encoding: "utf8" }).trim();
}

async function writeConfiguration(homeDirectory: string, port: number, password: string | undefined) {
  const configDirectory = path.join(homeDirectory, ".config/OpenLP");
  await mkdir(configDirectory, { recursive: true });
  await mkdir(path.join(homeDirectory, ".local/share/openlp/images/thumbnails"), { recursive: true });
  await writeFile(
    path.join(configDirectory, "OpenLP.conf"),
    formatIni({
      // The settings version, the wizard flag and the application version each suppress a modal dialog.
      settings: { version: 2 },
      core: {
        "has%20run%20wizard": true,
        "application%20version": getInstalledVersion(),
        "update%20check": false,
        "show%20splash": false,
        "display%20on%20monitor": true,
      },
      api: {
        "update%20check": false,
        "ip%20address": "127.0.0.1",
        port,
        "websocket%20port": await findFreePort(),
        "authentication%20enabled": password !== undefined,
        password: password ?? "",
      },
      ...Object.fromEntries(TEST_SERVICE.map(({ plugin }) => [plugin, { status: 1 }])),
    }),
  );
}

/** Real OpenLP with TEST_SERVICE, killed after the test. The options are those of the stand-in. */
export async function startRealOpenLp({ password = undefined, isLive = true } = {}) {
  const { homeDirectory, environment } = await createDesktop();
  const port = await findFreePort();
  const servicePath = path.join(homeDirectory, "service.osz");
  await writeConfiguration(homeDirectory, port, password);
  await writeFile(servicePath, buildServiceFile());
  // QtWebEngine's sandbox refuses to run as root, which the network namespace's user is.
  const program = spawnProgram("openlp", [servicePath], {
    env: { ...environment, QTWEBENGINE_DISABLE_SANDBOX: "1" },
  });

  const [firstItem] = await waitUntil(async () => {
    const { json: items } = await callOpenLp(port, "service/items");
    if (items.length < TEST_SERVICE.length) throw new Error("OpenLP has not loaded the service");
    return items;
  }, STARTUP_TIMEOUT_MS);
  const login = await callOpenLp(port, "core/login", { username: "openlp", password: password ?? "" });
  const sendCommand = (route, body) => callOpenLp(port, route, body, login.json?.token);

  // The API answers before OpenLP starts to push changes, so a no-op is repeated until its push arrives.
  const initialState = await waitUntil(() => readPushState(port));
  await waitUntil(async () => {
    await sendCommand("core/display", { display: "show" });
    if ((await readPushState(port)).counter === initialState.counter)
      throw new Error("OpenLP pushes no changes");
  }, STARTUP_TIMEOUT_MS);

  if (isLive) {
    await sendCommand("service/show", { id: firstItem.id });
    await waitUntil(async () => {
      if ((await readPushState(port)).item !== firstItem.id) throw new Error("The first item is not live");
    });
  }
  return { port, stop: () => program.kill() };
}
