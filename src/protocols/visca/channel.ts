import { createDeferred, type Deferred } from "../../shared/async";
import { encodeMessage, isInquiry } from "./commands";
import { ERROR_CODES, ViscaRefusedError, ViscaTimeoutError } from "./errors";
import { isHostname } from "./network";
import { createReplyParser, type Reply } from "./replies";
import { decodeSonyPacket, encodeSonyPacket, isHeaderError, PAYLOAD_TYPES, RESET_PACKET } from "./sonyHeader";
import type { LinkFactory, MessageBody, ViscaTarget } from "./types";

export const REPLY_TIMEOUT_MS = 1000;

export interface Exchange {
  /** Settles at the first reply or at the timeout. The value is an inquiry's data, and empty for a command. */
  reply: Promise<number[]>;
  /** Drops the message if it still waits for a socket. `reply` then never settles. */
  cancel(): void;
}

export interface Channel {
  /** Opens the socket and resets the sequence number, so that the first command needs neither. */
  open(): void;
  send(body: MessageBody): Exchange;
  /**
   * False while the reply to a message that was sent `copyCount` times may belong to another message.
   * Raw replies name no request, so the proof is that fewer messages than `copyCount` are unanswered.
   */
  isAttributionCertain(copyCount: number): boolean;
  close(): void;
}

interface Request extends Deferred<number[]> {
  isInquiry: boolean;
  /** Null on the raw transports, and after a reset has made the number ambiguous. */
  sequenceNumber: number | null;
  timer: ReturnType<typeof setTimeout>;
}

/** Frames messages for one camera and attributes each first reply to its message. It never resends. */
export function createChannel(target: ViscaTarget, createLink: LinkFactory): Channel {
  const hasHeader = target.transport === "sonyUdp";
  const link = createLink(target, hasHeader ? receiveSonyPacket : receiveRawBytes);
  const requests = new Set<Request>();
  let parseStream = createReplyParser();
  /** Null until the camera's counter has been reset. */
  let sequenceNumber: number | null = null;
  let lastSentAt = 0;
  let unansweredCount = 0;
  let expectedCompletionCount = 0;

  function removeRequest(request: Request): void {
    clearTimeout(request.timer);
    requests.delete(request);
  }

  function settleRequest(request: Request | undefined, result: number[] | Error): void {
    if (!request) return;
    removeRequest(request);
    if (result instanceof Error) request.reject(result);
    else request.resolve(result);
  }

  /** The newest candidate is chosen, since an older one is more likely to have been lost. */
  function applyReply(reply: Reply, candidates: Request[]): void {
    if (reply.kind === "error") return settleRequest(candidates.at(-1), new ViscaRefusedError(reply.code));
    const isData = reply.kind === "data";
    const request = candidates.filter((candidate) => candidate.isInquiry === isData).at(-1);
    settleRequest(request, isData ? reply.data : []);
  }

  function receiveSonyPacket(bytes: Uint8Array): void {
    const packet = decodeSonyPacket(bytes);
    if (!packet) return;
    const candidates = [...requests].filter((request) => request.sequenceNumber === packet.sequenceNumber);
    if (isHeaderError(packet)) {
      sequenceNumber = null;
      settleRequest(candidates[0], new ViscaRefusedError(null));
    } else if (packet.payloadType === PAYLOAD_TYPES.reply) {
      for (const reply of createReplyParser()(packet.payload)) applyReply(reply, candidates);
    }
  }

  function receiveRawBytes(bytes: Uint8Array): void {
    if (target.transport === "rawUdp") parseStream = createReplyParser();
    for (const reply of parseStream(bytes)) {
      const errorCode = reply.kind === "error" ? reply.code : null;
      const isFinal = reply.kind === "completion" || errorCode === ERROR_CODES.cancelled;
      if (isFinal && expectedCompletionCount > 0) {
        // It ends a command that has had its ACK, possibly seconds ago.
        expectedCompletionCount -= 1;
      } else if (errorCode !== ERROR_CODES.noSocket) {
        if (reply.kind === "ack") expectedCompletionCount += 1;
        if (errorCode === null) unansweredCount = Math.max(0, unansweredCount - 1);
        applyReply(reply, [...requests]);
      }
    }
  }

  function resetSequenceIfNeeded(): void {
    if (!hasHeader || sequenceNumber !== null) return;
    sequenceNumber = 0;
    for (const request of requests) request.sequenceNumber = null;
    link.send(encodeSonyPacket(RESET_PACKET), () => false);
  }

  function encodePacket(body: MessageBody): Uint8Array {
    const payload = encodeMessage(target.address, body);
    if (sequenceNumber === null) return payload;
    sequenceNumber = (sequenceNumber + 1) >>> 0;
    const payloadType = isInquiry(body) ? PAYLOAD_TYPES.inquiry : PAYLOAD_TYPES.command;
    return encodeSonyPacket({ payloadType, sequenceNumber, payload });
  }

  function expireRequest(request: Request): void {
    link.reset();
    parseStream = createReplyParser();
    settleRequest(request, new ViscaTimeoutError());
  }

  return {
    open() {
      link.open();
      resetSequenceIfNeeded();
    },
    send(body) {
      resetSequenceIfNeeded();
      const packet = encodePacket(body);
      const request: Request = {
        ...createDeferred<number[]>(),
        isInquiry: isInquiry(body),
        sequenceNumber,
        timer: setTimeout(() => expireRequest(request), REPLY_TIMEOUT_MS),
      };
      requests.add(request);
      unansweredCount = Date.now() - lastSentAt > REPLY_TIMEOUT_MS ? 1 : unansweredCount + 1;
      lastSentAt = Date.now();
      link.send(packet, () => !requests.has(request));
      return { reply: request.promise, cancel: () => removeRequest(request) };
    },
    isAttributionCertain(copyCount) {
      if (target.transport !== "rawTcp" && isHostname(target.host)) return false;
      return hasHeader || unansweredCount < copyCount;
    },
    close() {
      for (const request of requests) settleRequest(request, new ViscaTimeoutError());
      link.close();
    },
  };
}
