import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { WebSocketServer } from "ws";
import { startHttpServer, type FakeHttpServer, type FakeRequest, type FakeResponse } from "../httpServer";
import { listen, type ListenOptions } from "../listen";
import {
  describeLiveItem,
  describeService,
  encodePushFrame,
  loadItems,
  type OpenLpItem,
  type OpenLpState,
} from "./service";

const DISPLAY_MODES = ["blank", "hide", "theme", "desktop", "show"];

export interface FakeOpenLpOptions extends ListenOptions {
  items: OpenLpItem[];
  /** Whether the first item starts live. Defaults to true. */
  isLive?: boolean;
  /** Requires a login as "openlp". */
  password?: string;
}

export interface FakeOpenLp extends FakeHttpServer {
  state: OpenLpState;
  /** Changes the state as the operator at the computer would, and pushes it. */
  update(changes: Partial<OpenLpState>): void;
  /** Requires a login with `password`, or none for null, and invalidates the token. */
  setPassword(password: string | null): void;
  getSocketCount(): number;
  /** Pushes `frame` as it is. */
  sendFrame(frame: string | Buffer): void;
  /** Closes only the WebSocket port, as a firewall would. */
  stopWebSocket(): Promise<void>;
}

function parseBody({ headers, body }: FakeRequest): Record<string, unknown> | null {
  try {
    return headers["content-type"] === "application/json" ? JSON.parse(body) : null;
  } catch {
    return null;
  }
}

/** OpenLP 3.0's API version 2 and its WebSocket, which takes the port after a fixed HTTP port. */
export async function startFakeOpenLp(options: FakeOpenLpOptions): Promise<FakeOpenLp> {
  const items = loadItems(options.items);
  const state: OpenLpState = {
    items,
    liveItem: options.isLive === false ? null : (items[0] ?? null),
    slideIndex: 0,
    displayMode: "show",
    serviceRevision: 0,
    displayCounter: 0,
  };
  let password = options.password ?? null;
  let token = randomUUID();

  const pushServer = createServer();
  const webSocketPort = await listen(pushServer, {
    host: options.host,
    port: options.port && options.port + 1,
  });
  const webSockets = new WebSocketServer({ server: pushServer });
  webSockets.on("connection", (socket) => {
    socket.on("error", () => socket.terminate());
    socket.send(encodePushFrame(state, password !== null));
  });

  function update(changes: Partial<OpenLpState>): void {
    Object.assign(state, changes, { displayCounter: state.displayCounter + 1 });
    if (changes.items) state.serviceRevision += 1;
    webSockets.clients.forEach((socket) => socket.send(encodePushFrame(state, password !== null)));
  }

  function showSlide(slideIndex: number): void {
    if (state.liveItem?.slides[slideIndex]) update({ slideIndex });
  }

  function showItem(id: unknown): void {
    const liveItem = state.items.find((item) => item.id === id) ?? state.items[Number(id)];
    if (!liveItem) return;
    // OpenLP repeats the old state before it sends the new.
    update({});
    update({ liveItem, slideIndex: 0 });
  }

  /** Returns null for an invalid body. */
  function parseCommand(
    route: string,
    { action, id, display }: Record<string, unknown>,
  ): (() => void) | null {
    if (route === "controller/progress" && (action === "next" || action === "previous")) {
      return () => showSlide(state.slideIndex + (action === "next" ? 1 : -1));
    }
    if (route === "controller/show") return () => showSlide(Number(id));
    if (route === "service/show" && id) return () => showItem(id);
    if (route === "core/display" && DISPLAY_MODES.includes(String(display))) {
      return () => update({ displayMode: String(display) });
    }
    return null;
  }

  function handlePost(route: string, request: FakeRequest): FakeResponse {
    const body = parseBody(request);
    if (!body) return { status: 400 };
    if (route === "core/login") {
      const isValid = body.username === "openlp" && body.password === password;
      return isValid ? { status: 200, body: { token } } : { status: 401 };
    }
    if (password !== null && request.headers.authorization !== token) return { status: 401 };
    const command = parseCommand(route, body);
    if (!command) return { status: 400 };
    // 204 means queued: the command is applied after the response.
    setImmediate(command);
    return { status: 204 };
  }

  function handleRequest(request: FakeRequest): FakeResponse {
    const route = request.path.replace("/api/v2/", "");
    if (request.method === "POST") return handlePost(route, request);
    if (route === "controller/live-items") return { status: 200, body: describeLiveItem(state) };
    if (route === "service/items") return { status: 200, body: describeService(state) };
    if (route !== "core/system") return { status: 404, body: "<h1>Not Found</h1>" };
    const body = {
      api_version: 2,
      api_revision: 2,
      login_required: password !== null,
      websocket_port: webSocketPort,
    };
    return { status: 200, body };
  }

  async function stopWebSocket(): Promise<void> {
    if (!pushServer.listening) return;
    webSockets.clients.forEach((socket) => socket.terminate());
    await once(pushServer.close(), "close");
  }

  const http = await startHttpServer(options, handleRequest);
  return {
    ...http,
    state,
    update,
    setPassword(nextPassword) {
      password = nextPassword;
      token = randomUUID();
    },
    getSocketCount: () => webSockets.clients.size,
    sendFrame: (frame) => webSockets.clients.forEach((socket) => socket.send(frame)),
    stopWebSocket,
    async stop() {
      await Promise.all([http.stop(), stopWebSocket()]);
    },
  };
}
