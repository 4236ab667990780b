import { Mutex } from "async-mutex";
import type { Endpoint, Sockets } from "../../platform/sockets";
import { createSlideHttp, SLIDE_LIST_TIMEOUT_MS } from "../slides/http";
import type { LoginStatus, ServiceItem, SlideFeed, SlideSnapshot } from "../slides/types";
import {
  parseLiveItem,
  parseServiceItems,
  parseSystemInfo,
  type LiveItemResponse,
  type PushState,
  type SystemInfo,
} from "./messages";
import { openPushSocket, type PushSocket } from "./pushSocket";

export const SYSTEM_PATH = "/api/v2/core/system";
/** The WebSocket is silent while nothing changes, so after this time an HTTP request tests the server. */
const HEARTBEAT_INTERVAL_MS = 2000;

interface FeedOptions {
  sockets: Sockets;
  endpoint: Endpoint;
  logIn(): Promise<LoginStatus>;
  onChange(): void;
}

interface Lists {
  live: LiveItemResponse | null;
  serviceItems: ServiceItem[];
  serviceRevision: number;
}

function areListsCurrent(lists: Lists, state: PushState): boolean {
  return lists.serviceRevision === state.serviceRevision && (lists.live?.item.id ?? "") === state.itemId;
}

function getLiveIndex(live: LiveItemResponse | null, state: PushState): number | null {
  if (!live) return null;
  // The pushed index belongs to another item when the item changed between the two messages.
  const index = live.item.id === state.itemId ? state.slideIndex : live.selectedIndex;
  return live.item.slides[index] ? index : null;
}

export function openOpenLpFeed({ sockets, endpoint, logIn, onChange }: FeedOptions): SlideFeed {
  const http = createSlideHttp(sockets, endpoint);
  // Reads run in turn, so that a burst of pushes downloads a slide list once.
  const readMutex = new Mutex();
  let socket: PushSocket | null = null;
  let lists: Lists | null = null;
  let login: LoginStatus = "notRequired";
  let lastContactTime = 0;
  let isClosed = false;

  async function readSystem(): Promise<SystemInfo> {
    const system = parseSystemInfo(await http.readJson(SYSTEM_PATH));
    if (!system.isLoginRequired) login = "notRequired";
    else if (login === "notRequired") login = await logIn();
    lastContactTime = performance.now();
    return system;
  }

  async function connect(): Promise<PushSocket> {
    const { webSocketPort } = await readSystem();
    const pushSocket = openPushSocket(sockets, { host: endpoint.host, port: webSocketPort }, () => {
      lastContactTime = performance.now();
      onChange();
    });
    if (isClosed) pushSocket.close();
    return pushSocket;
  }

  async function readLists({ serviceRevision }: PushState): Promise<Lists> {
    const [liveItem, serviceItems] = await Promise.all([
      http.readJson("/api/v2/controller/live-items", { timeoutMs: SLIDE_LIST_TIMEOUT_MS }),
      http.readJson("/api/v2/service/items", { timeoutMs: SLIDE_LIST_TIMEOUT_MS }),
    ]);
    return { live: parseLiveItem(liveItem), serviceItems: parseServiceItems(serviceItems), serviceRevision };
  }

  async function readSnapshot(): Promise<SlideSnapshot> {
    socket ??= await connect();
    if (performance.now() - lastContactTime >= HEARTBEAT_INTERVAL_MS) await readSystem();
    let state = await socket.getState();
    if (!lists || !areListsCurrent(lists, state)) {
      lists = await readLists(state);
      state = await socket.getState();
    }
    return {
      program: "OpenLP",
      login,
      item: lists.live?.item ?? null,
      liveIndex: getLiveIndex(lists.live, state),
      isBlank: state.isBlank,
      serviceItems: lists.serviceItems,
    };
  }

  return {
    read: () => readMutex.runExclusive(readSnapshot),
    close() {
      isClosed = true;
      http.close();
      socket?.close();
    },
  };
}
