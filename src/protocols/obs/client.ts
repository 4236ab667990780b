import type { Endpoint } from "../../platform/sockets";
import type { DevicePlatform } from "../../platform/types";
import { ignoreFailure } from "../../shared/async";
import { isRecord, requireString } from "../../shared/json";
import { COLLECTION_SWITCH_TIMEOUT_MS, createCollectionSwitch } from "./collectionSwitch";
import { CloseCode, EventSubscription, OpCode, RPC_VERSION } from "./constants";
import { ObsUnavailableError } from "./errors";
import { createHeartbeat } from "./heartbeat";
import { computeAuthentication, parseMessage, type Message } from "./messages";
import { createRequestChannel } from "./requestChannel";
import type { ObsRequester } from "./types";

const CONNECT_TIMEOUT_MS = 5000;
const SILENCE_TIMEOUT_MS = 5000;

export type ConnectStage = "socket" | "handshake" | "authenticating";

export type CloseReason =
  | "unreachable"
  | "unsupportedVersion"
  | "wrongPassword"
  /** An orderly close that followed our password. iOS can report a rejected password this way. */
  | "closedDuringAuthentication"
  | "kicked"
  | "connectionLost";

export interface ObsTarget extends Endpoint {
  password: string;
}

export interface ObsClientHandlers {
  onStage(stage: ConnectStage): void;
  onIdentified(): void;
  /** Not called during a scene collection switch, which reports every scene and input as removed. */
  onEvent(eventType: string, eventData: Record<string, unknown>): void;
  onCollectionSwitch(isSwitching: boolean): void;
  /** Called at most once, and not after `close()`. */
  onClose(reason: CloseReason): void;
}

export interface ObsClient extends ObsRequester {
  /** Nothing else is sent from this call until the switch has ended, which can take 60 s. */
  switchCollection(sceneCollectionName: string): Promise<void>;
  setMetersSubscribed(isSubscribed: boolean): void;
  /** While paused the client sends no heartbeat and tolerates silence. */
  setHeartbeatPaused(isPaused: boolean): void;
  close(): void;
}

export type ObsPlatform = Pick<DevicePlatform, "sockets" | "crypto">;

/** One socket to obs-websocket 5, from connect to close. Reconnecting takes a new client. */
export function openObsClient(
  platform: ObsPlatform,
  target: ObsTarget,
  handlers: ObsClientHandlers,
): ObsClient {
  let phase: ConnectStage | "identified" | "switching" | "closed" = "socket";
  let hasSentPassword = false;
  let isHeartbeatPaused = false;
  let requestedSubscriptions: number = EventSubscription.standard;
  let sentSubscriptions = requestedSubscriptions;
  let isReidentifying = false;

  const channel = createRequestChannel((message) => {
    requireConnection();
    collectionSwitch.requireSendable(message);
    sendMessage(message);
  });
  const collectionSwitch = createCollectionSwitch(channel, (isSwitching) => {
    if (phase === "closed") return;
    enterPhase(isSwitching ? "switching" : "identified");
    handlers.onCollectionSwitch(isSwitching);
  });
  const heartbeat = createHeartbeat(() => ignoreFailure(channel.request("GetStudioModeEnabled")), fail);
  const connectTimer = setTimeout(fail, CONNECT_TIMEOUT_MS);
  const socket = platform.sockets.openWebSocket(`ws://${target.host}:${target.port}`, {
    onOpen: () => enterStage("handshake"),
    onMessage(data) {
      // Meter events continue during a switch, and must not extend its timeout.
      if (phase !== "switching") heartbeat.recordMessage();
      try {
        handleMessage(parseMessage(data));
      } catch {
        // The state after a malformed message is unknown; a new connection reloads all of it.
        fail();
      }
    },
    onClose: fail,
  });

  function requireConnection(): void {
    if (phase !== "identified" && phase !== "switching") throw new ObsUnavailableError("not connected");
  }

  function sendMessage({ opCode, payload }: Message): void {
    socket.send(JSON.stringify({ op: opCode, d: payload }));
  }

  function enterStage(stage: ConnectStage): void {
    phase = stage;
    handlers.onStage(stage);
  }

  function enterPhase(nextPhase: "identified" | "switching"): void {
    phase = nextPhase;
    updateHeartbeat();
    updateSubscriptions();
  }

  function updateHeartbeat(): void {
    if (isHeartbeatPaused) heartbeat.stop();
    else if (phase === "identified") heartbeat.start(SILENCE_TIMEOUT_MS);
    else if (phase === "switching") heartbeat.start(COLLECTION_SWITCH_TIMEOUT_MS);
  }

  // OBS applies concurrent Reidentify messages in any order, so only one is in flight.
  function updateSubscriptions(): void {
    if (phase !== "identified" || isReidentifying || requestedSubscriptions === sentSubscriptions) return;
    isReidentifying = true;
    sentSubscriptions = requestedSubscriptions;
    sendMessage({ opCode: OpCode.reidentify, payload: { eventSubscriptions: sentSubscriptions } });
  }

  async function identify(hello: Message["payload"]): Promise<void> {
    enterStage("authenticating");
    const authentication = hello.authentication
      ? await computeAuthentication(platform.crypto, target.password, hello.authentication)
      : undefined;
    hasSentPassword = authentication !== undefined;
    sentSubscriptions = requestedSubscriptions;
    const payload = { rpcVersion: RPC_VERSION, authentication, eventSubscriptions: sentSubscriptions };
    sendMessage({ opCode: OpCode.identify, payload });
  }

  function handleEvent({ eventType, eventData }: Message["payload"]): void {
    if (eventType === "CurrentSceneCollectionChanging" || eventType === "CurrentSceneCollectionChanged") {
      collectionSwitch.setAnnounced(eventType === "CurrentSceneCollectionChanging");
    } else if (phase === "identified") {
      handlers.onEvent(requireString(eventType, "eventType"), isRecord(eventData) ? eventData : {});
    }
  }

  function handleMessage(message: Message): void {
    const { opCode, payload } = message;
    if (opCode === OpCode.hello && phase === "handshake") {
      identify(payload).catch(() => fail(CloseCode.unsupportedRpcVersion));
    } else if (opCode === OpCode.identified && phase === "authenticating") {
      clearTimeout(connectTimer);
      enterPhase("identified");
      handlers.onIdentified();
    } else if (opCode === OpCode.identified) {
      isReidentifying = false;
      updateSubscriptions();
    } else if (opCode === OpCode.event && (phase === "identified" || phase === "switching")) {
      handleEvent(payload);
    } else if (opCode === OpCode.requestResponse || opCode === OpCode.requestBatchResponse) {
      channel.handleResponse(message);
    }
  }

  function getCloseReason(code: number): CloseReason {
    if (code === CloseCode.authenticationFailed) return "wrongPassword";
    if (code === CloseCode.sessionInvalidated) return "kicked";
    // A protocol 4 server accepts the socket and never sends Hello.
    if (code === CloseCode.unsupportedRpcVersion || phase === "handshake") return "unsupportedVersion";
    if (phase === "identified" || phase === "switching") return "connectionLost";
    return hasSentPassword && code !== CloseCode.abnormal ? "closedDuringAuthentication" : "unreachable";
  }

  function fail(code: number = CloseCode.abnormal): void {
    if (phase === "closed") return;
    const reason = getCloseReason(code);
    close();
    handlers.onClose(reason);
  }

  function close(): void {
    phase = "closed";
    clearTimeout(connectTimer);
    heartbeat.stop();
    socket.close();
    channel.rejectAll(new ObsUnavailableError("not connected"));
  }

  return {
    request: channel.request,
    requestBatch: channel.requestBatch,
    async switchCollection(sceneCollectionName) {
      requireConnection();
      await collectionSwitch.request(sceneCollectionName);
    },
    setMetersSubscribed(isSubscribed) {
      requestedSubscriptions =
        EventSubscription.standard | (isSubscribed ? EventSubscription.inputVolumeMeters : 0);
      updateSubscriptions();
    },
    setHeartbeatPaused(isPaused) {
      isHeartbeatPaused = isPaused;
      updateHeartbeat();
    },
    close,
  };
}
