import type { Endpoint, Sockets } from "../../platform/sockets";
import { PjlinkError } from "./errors";

/** A projector can take 2 s to reject a password, which must not be reported as a timeout. */
export const RESPONSE_TIMEOUT_MS = 5000;
/** The protocol allows 136 bytes; the margin is for projectors that exceed it. */
export const MAX_LINE_LENGTH = 1024;

const IGNORED_BYTE = 0x00;
const LINE_TERMINATORS = [0x0d, 0x0a];

export interface LineConnection {
  /**
   * Resolves to the first non-null result of `parse`, and rejects when it throws. Lines that arrive while no
   * read is pending are unsolicited and dropped, so call this in the same tick as opening or writing.
   */
  readLine<Value>(parse: (line: string) => Value | null): Promise<Value>;
  writeLine(line: string): void;
  /** Rejects the pending read. */
  close(): void;
}

/** A timeout closes the connection, so that a late response cannot be matched to a later command. */
export function openLineConnection(sockets: Sockets, { host, port }: Endpoint): LineConnection {
  let partialLine = "";
  let closeError: PjlinkError | null = null;
  let reader: { onLine(line: string): void; reject(error: unknown): void } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function finishRead(): void {
    clearTimeout(timer);
    reader = null;
  }

  function closeWithError(error: PjlinkError): void {
    closeError ??= error;
    socket.close();
    reader?.reject(error);
    finishRead();
  }

  function close(): void {
    closeWithError(new PjlinkError("disconnected", `The connection to ${host}:${port} is closed`));
  }

  function receiveBytes(bytes: Uint8Array): void {
    for (const byte of bytes) {
      if (LINE_TERMINATORS.includes(byte)) {
        const line = partialLine.trim();
        partialLine = "";
        if (line !== "") reader?.onLine(line);
      } else if (partialLine.length >= MAX_LINE_LENGTH) {
        return closeWithError(new PjlinkError("malformed", `A line exceeds ${MAX_LINE_LENGTH} bytes`));
      } else if (byte !== IGNORED_BYTE) {
        partialLine += String.fromCharCode(byte);
      }
    }
  }

  const socket = sockets.connectTcp({ host, port }, { onConnect() {}, onData: receiveBytes, onClose: close });

  return {
    close,
    writeLine: (line) => socket.write(new TextEncoder().encode(`${line}\r`)),
    readLine(parse) {
      if (closeError) return Promise.reject(closeError);
      return new Promise((resolve, reject) => {
        function onLine(line: string): void {
          try {
            const value = parse(line);
            if (value === null) return;
            resolve(value);
          } catch (error) {
            reject(error);
          }
          finishRead();
        }
        reader = { onLine, reject };
        timer = setTimeout(() => {
          closeWithError(new PjlinkError("timeout", `No response within ${RESPONSE_TIMEOUT_MS} ms`));
        }, RESPONSE_TIMEOUT_MS);
      });
    },
  };
}
