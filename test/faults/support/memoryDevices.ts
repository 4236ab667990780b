import { createProjectorModel } from "../../../dev/fakes/projector/model";
import { createMemoryCamera } from "../../support/memoryCamera";
import { startTestProPresenter } from "../../support/testSlides";

const LATENCY_MS = 10;
const PROPRESENTER_STATUS_PATHS = [
  "/version",
  "/v1/presentation/active",
  "/v1/presentation/slide_index",
  "/v1/playlist/active",
  "/v1/status/slide",
];

/** The stand-in ProPresenter answers in real time, so its responses are recorded once and then replayed. */
async function recordProPresenter() {
  const proPresenter = await startTestProPresenter();
  const responses = new Map<string, string>();
  for (const path of PROPRESENTER_STATUS_PATHS) {
    responses.set(path, await (await fetch(`http://127.0.0.1:${proPresenter.port}${path}`)).text());
  }
  await proPresenter.stop();
  return responses;
}

/** Sockets to a camera, a projector and ProPresenter that exist only in memory. It starts the fake timers. */
export async function createMemoryDevices() {
  const slideResponses = await recordProPresenter();
  const camera = createMemoryCamera();
  const projector = createProjectorModel({});
  const tcpConnections = new Set();
  let httpRequestCount = 0;
  let isReachable = true;
  camera.wire.isLost = () => !isReachable;

  function connectTcp(_destination, { onConnect, onData, onClose }) {
    const connection = { write: executeLine, close: () => void tcpConnections.delete(connection) };
    const runLater = (callback) => setTimeout(() => tcpConnections.has(connection) && callback(), LATENCY_MS);
    const sendLine = (line: string) => runLater(() => onData(Buffer.from(`${line}\r`)));

    function executeLine(bytes: Uint8Array) {
      const [, name, parameter] = /^%1(\w{4}) (.+)\r$/.exec(Buffer.from(bytes).toString());
      if (isReachable) sendLine(`%1${name}=${projector.execute(name, parameter)}`);
    }

    tcpConnections.add(connection);
    runLater(() => {
      if (isReachable) {
        onConnect();
        sendLine("PJLINK 0");
      } else {
        connection.close();
        onClose();
      }
    });
    return connection;
  }

  async function sendHttpRequest({ url }) {
    httpRequestCount += 1;
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    httpRequestCount -= 1;
    if (!isReachable) throw new Error(`${url} is unreachable`);
    const { pathname } = new URL(url);
    if (pathname.includes("/trigger")) return { status: 204, text: "" };
    return { status: slideResponses.has(pathname) ? 200 : 404, text: slideResponses.get(pathname) ?? "" };
  }

  return {
    sockets: { bindUdp: camera.sockets.bindUdp, connectTcp, sendHttpRequest },
    camera: camera.camera,
    setReachable: (nextIsReachable: boolean) => (isReachable = nextIsReachable),
    getSocketCount: () => camera.wire.openSocketCount + tcpConnections.size + httpRequestCount,
  };
}
