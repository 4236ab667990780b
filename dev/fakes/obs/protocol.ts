import { createHash, randomBytes } from "node:crypto";
import { RequestFailure, type Fields, type RequestHandler } from "./module";

const METERS_SUBSCRIPTION = 1 << 16;
const DEFAULT_SUBSCRIPTIONS = 2047;

export interface ReceivedRequest {
  requestType: string;
  requestData: Fields;
}

/** Tests change these while the server runs. */
export interface ObsFaults {
  /** Accepts sockets and sends nothing, like a sleeping computer or a protocol 4 server. */
  isSilent: boolean;
  /** Answers every request with 207, like OBS 30 while it starts. */
  isNotReady: boolean;
  /** A request of one of these types, or a batch that contains one, is neither executed nor answered. */
  ignoredRequestTypes: Set<string>;
}

/** The server's end of one connection. */
export interface ClientSocket {
  send(text: string): void;
  close(code: number, reason?: string): void;
}

export interface ClientHandlers {
  onMessage(text: string): void;
  onClose(): void;
}

export interface ObsProtocol {
  faults: ObsFaults;
  /** Every request that a client sent, with batches flattened. */
  requests: ReceivedRequest[];
  emit(eventType: string, eventData?: Fields): void;
  hasMeterSubscriber(): boolean;
  /** Sends Hello on a new connection. */
  acceptClient(socket: ClientSocket): ClientHandlers;
}

function computeHash(text: string): string {
  return createHash("sha256").update(text).digest("base64");
}

/** obs-websocket 5 on any transport: handshake, requests, batches and events. */
export function createObsProtocol(
  password: string,
  handleRequest: (requestType: string, requestData: Fields) => ReturnType<RequestHandler>,
): ObsProtocol {
  const subscriptions = new Map<ClientSocket, number>();
  const faults: ObsFaults = { isSilent: false, isNotReady: false, ignoredRequestTypes: new Set() };
  const requests: ReceivedRequest[] = [];

  function send(socket: ClientSocket, op: number, d: Fields): void {
    if (!faults.isSilent) socket.send(JSON.stringify({ op, d }));
  }

  async function execute({ requestType, requestData }: ReceivedRequest): Promise<Fields> {
    try {
      if (faults.isNotReady) throw new RequestFailure(207);
      const responseData = await handleRequest(requestType, requestData);
      return { requestType, requestStatus: { result: true, code: 100 }, responseData };
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error;
      return { requestType, requestStatus: { result: false, code: error.code } };
    }
  }

  async function answerRequests(socket: ClientSocket, isBatch: boolean, d: Fields): Promise<void> {
    const batch = ((isBatch ? d.requests : [d]) as Partial<ReceivedRequest>[]).map(
      ({ requestType = "", requestData = {} }) => ({ requestType, requestData }),
    );
    requests.push(...batch);
    if (faults.isSilent || batch.some(({ requestType }) => faults.ignoredRequestTypes.has(requestType)))
      return;
    const results: Fields[] = [];
    for (const request of batch) results.push(await execute(request));
    send(socket, isBatch ? 9 : 7, { requestId: d.requestId, ...(isBatch ? { results } : results[0]) });
  }

  function acceptClient(socket: ClientSocket): ClientHandlers {
    const salt = randomBytes(32).toString("base64");
    const challenge = randomBytes(32).toString("base64");
    const expectedAuthentication = computeHash(computeHash(password + salt) + challenge);

    function subscribe(d: Fields): void {
      subscriptions.set(socket, Number(d.eventSubscriptions ?? DEFAULT_SUBSCRIPTIONS));
      send(socket, 2, { negotiatedRpcVersion: 1 });
    }

    function handleMessage({ op, d }: { op: number; d: Fields }): void {
      if (op === 1) {
        if (password && d.authentication !== expectedAuthentication)
          socket.close(4009, "Authentication failed.");
        else if (d.rpcVersion !== 1) socket.close(4010);
        else subscribe(d);
      } else if (!subscriptions.has(socket)) socket.close(4007);
      else if (op === 3) subscribe(d);
      else if (d.requestId === undefined) socket.close(4003);
      else void answerRequests(socket, op === 8, d);
    }

    const authentication = password ? { salt, challenge } : undefined;
    send(socket, 0, { obsWebSocketVersion: "5.1.0", rpcVersion: 1, authentication });
    return {
      onMessage(text) {
        try {
          handleMessage(JSON.parse(text));
        } catch {
          socket.close(4002);
        }
      },
      onClose: () => void subscriptions.delete(socket),
    };
  }

  return {
    faults,
    requests,
    acceptClient,
    emit(eventType, eventData) {
      const eventIntent = eventType === "InputVolumeMeters" ? METERS_SUBSCRIPTION : DEFAULT_SUBSCRIPTIONS;
      for (const [socket, mask] of subscriptions) {
        if (mask & eventIntent) send(socket, 5, { eventType, eventIntent, eventData });
      }
    },
    hasMeterSubscriber: () => [...subscriptions.values()].some((mask) => mask & METERS_SUBSCRIPTION),
  };
}
