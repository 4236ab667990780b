export interface Endpoint {
  host: string;
  port: number;
}

export interface WebSocketHandlers {
  onOpen(): void;
  onMessage(data: string | ArrayBuffer): void;
  /** Called at most once. A network failure has code 1006. */
  onClose(code: number): void;
}

export interface WebSocketConnection {
  send(text: string): void;
  /** No handler is called afterwards. Safe to call while connecting, and more than once. */
  close(): void;
}

export interface TcpHandlers {
  onConnect(): void;
  onData(bytes: Uint8Array): void;
  /** Called at most once: the connect failed or timed out, the peer closed, or an error occurred. */
  onClose(): void;
}

export interface TcpConnection {
  /** Ignored before `onConnect` and after the connection has closed. */
  write(bytes: Uint8Array): void;
  /** No handler is called afterwards. Safe to call while connecting, and more than once. */
  close(): void;
}

export interface UdpHandlers {
  /** `sender.host` is an IPv4 address, also when the request was sent to a hostname. */
  onMessage(bytes: Uint8Array, sender: Endpoint): void;
}

export interface UdpSocket {
  /** Datagrams leave in call order. Rejects when the operating system refuses the datagram. */
  send(bytes: Uint8Array, destination: Endpoint): Promise<void>;
  close(): void;
}

export interface HttpRequest {
  method: "GET" | "POST";
  url: string;
  headers?: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  text: string;
}

/** OpenLP inlines every picture of an item in one response, so the limit is high. */
export const MAX_HTTP_BODY_BYTE_COUNT = 32 * 1024 * 1024;

export class OversizedResponseError extends Error {
  constructor() {
    super(`The response body exceeds ${MAX_HTTP_BODY_BYTE_COUNT} bytes`);
  }
}

/** A connect that has not completed within this time fails. iOS accepts whole seconds only. */
export const TCP_CONNECT_TIMEOUT_MS = 3000;

/** Handlers are never called synchronously from the function that opens a socket. */
export interface Sockets {
  openWebSocket(url: string, handlers: WebSocketHandlers): WebSocketConnection;
  connectTcp(destination: Endpoint, handlers: TcpHandlers): TcpConnection;
  /** Port 0 binds an ephemeral port. Rejects when `localPort` is in use. */
  bindUdp(localPort: number, handlers: UdpHandlers): Promise<UdpSocket>;
  /** Resolves for every HTTP status; rejects on a network failure, on an abort, or with `OversizedResponseError`. */
  sendHttpRequest(request: HttpRequest): Promise<HttpResponse>;
}
