const ABNORMAL_CLOSE_CODE = 1006;

/** The stand-in's server without a port. `createMemoryLink` connects to it. */
export async function startMemoryServer(_options, acceptClient) {
  const sockets = new Set<{ close(code: number): void }>();
  let isListening = true;

  function disconnectClients(code = ABNORMAL_CLOSE_CODE) {
    sockets.forEach((socket) => socket.close(code));
  }

  return {
    port: 4455,
    getClientCount: () => sockets.size,
    disconnectClients,
    async stop() {
      isListening = false;
      disconnectClients();
    },
    isListening: () => isListening,
    connectClient(socket) {
      sockets.add(socket);
      const { onMessage, onClose } = acceptClient(socket);
      function disconnect() {
        sockets.delete(socket);
        onClose();
      }
      return { onMessage, disconnect };
    },
  };
}

/**
 * The network between one phone and the OBS that `getObs` returns. It needs fake timers. Like TCP it keeps the
 * order of messages; only `getJitterMs`, which stands for OBS's thread pool, reorders them.
 */
export function createMemoryLink(getObs) {
  const connections = new Set<{ cut(): void; isLosingMessages: boolean }>();
  const link = {
    latencyMs: 10,
    /** Nothing arrives before this time. */
    stalledUntilMs: 0,
    getJitterMs: () => 0,
    /** Called with each message that reaches OBS. */
    onRequest: (_message) => {},
    /** Returns what the phone receives in place of a message from OBS; null discards it. */
    transformMessage: (text: string): string | ArrayBuffer | null => text,
    connectCount: 0,
    getSocketCount: () => connections.size,
    cutSockets: () => connections.forEach((connection) => connection.cut()),
    /** The open sockets carry nothing any more, and report no close. */
    silenceSockets: () => connections.forEach((connection) => (connection.isLosingMessages = true)),
    openWebSocket,
  };

  function openWebSocket(_url, handlers) {
    const obs = getObs();
    const connection = { isLosingMessages: false, cut: () => closeFromServer(ABNORMAL_CLOSE_CODE) };
    const lastArrivalMs = { obs: 0, phone: 0 };
    let server = null;

    function transmit(destination: "obs" | "phone", deliver: () => void, jitterMs = 0) {
      if (connection.isLosingMessages) return;
      const arrivalMs = Math.max(
        Date.now() + link.latencyMs,
        link.stalledUntilMs,
        lastArrivalMs[destination],
      );
      lastArrivalMs[destination] = arrivalMs;
      setTimeout(deliver, arrivalMs - Date.now() + jitterMs);
    }

    function sendToPhone(deliver: () => void, jitterMs = 0) {
      transmit("phone", () => connections.has(connection) && deliver(), jitterMs);
    }

    function disconnectServer() {
      server?.disconnect();
      server = null;
    }

    function closeFromServer(code: number) {
      disconnectServer();
      sendToPhone(() => {
        connections.delete(connection);
        handlers.onClose(code);
      });
    }

    function sendFromServer(text: string) {
      const data = link.transformMessage(text);
      if (data !== null) sendToPhone(() => handlers.onMessage(data), link.getJitterMs());
    }

    function receiveAtServer(text: string) {
      if (!server) return;
      link.onRequest(JSON.parse(text));
      server.onMessage(text);
    }

    connections.add(connection);
    link.connectCount += 1;
    if (!obs.isListening()) closeFromServer(ABNORMAL_CLOSE_CODE);
    else {
      sendToPhone(handlers.onOpen);
      server = obs.connectClient({ send: sendFromServer, close: closeFromServer });
    }

    return {
      send: (text) => transmit("obs", () => receiveAtServer(text), link.getJitterMs()),
      close() {
        connections.delete(connection);
        // What was sent before the close still arrives.
        if (connection.isLosingMessages) disconnectServer();
        else transmit("obs", disconnectServer);
      },
    };
  }

  return link;
}
