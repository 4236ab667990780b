import { createInterpreter, type CameraMemory, type Dialect } from "./interpreter";
import { createMechanism, HOME_POSE, type Mechanism, type Pose } from "./mechanism";

/** Faults and vendor differences. They can be changed while the camera runs. */
export interface Quirks {
  /** "combined" puts ACK and completion in one packet. "silent" executes without a reply. */
  replyStyle: "separate" | "combined" | "ackOnly" | "completionOnly" | "silent";
  completionDelayMs: number;
  /** This many of the next messages are refused with "buffer full". */
  bufferFullCount: number;
  /** This many of the next stop commands are lost. */
  droppedStopCount: number;
  /** Rejects a Sony sequence number that is not greater than the previous one. */
  hasStrictSequence: boolean;
}

export interface FirmwareOptions extends Partial<Quirks>, Partial<Dialect> {
  transport?: "sonyUdp" | "rawUdp" | "rawTcp";
  address?: number;
  pose?: Pose;
  onPacket?(packet: string): void;
}

export interface Firmware extends Mechanism {
  memory: CameraMemory;
  quirks: Quirks;
  /** Every packet received, as spaced hexadecimal. */
  packets: string[];
  /** The VISCA messages among them, without the Sony header. */
  messages: string[];
  /** `packet` is one datagram, or one whole message of a TCP stream. */
  receive(packet: Uint8Array, reply: (packet: Uint8Array) => void): void;
  cancelCompletions(): void;
}

const STOP_COMMAND = /^(010601....0303|01040[78]00)$/;

function addSpaces(hex: string): string {
  return hex.replace(/(..)(?=.)/g, "$1 ");
}

/** A PTZ camera without sockets. It always rejects a drive speed of 0, as a BRC-300 does. */
export function createFirmware(options: FirmwareOptions = {}): Firmware {
  const {
    transport = "sonyUdp",
    address = 1,
    nibbleCounts = [4, 4],
    requiresZeroTiltSpeed = false,
  } = options;
  const mechanism = createMechanism(options.pose ?? HOME_POSE);
  const memory: CameraMemory = { presets: new Map(), focusMode: "auto" };
  const interpret = createInterpreter(mechanism, memory, { nibbleCounts, requiresZeroTiltSpeed });
  const quirks: Quirks = {
    replyStyle: "separate",
    completionDelayMs: 0,
    bufferFullCount: 0,
    droppedStopCount: 0,
    hasStrictSequence: true,
    ...options,
  };
  const packets: string[] = [];
  const messages: string[] = [];
  const completionTimers = new Set<NodeJS.Timeout>();
  const replyAddress = `${(address + 8).toString(16)}0`;
  let lastSequenceNumber = 0;

  function confirmCommand(reply: (hex: string) => void): void {
    const [ack, completion] = [`${replyAddress}41FF`, `${replyAddress}51FF`];
    if (quirks.replyStyle === "combined") return reply(ack + completion);
    if (quirks.replyStyle !== "completionOnly") reply(ack);
    if (quirks.replyStyle === "ackOnly") return;
    if (quirks.completionDelayMs === 0) return reply(completion);
    const timer = setTimeout(() => {
      completionTimers.delete(timer);
      reply(completion);
    }, quirks.completionDelayMs);
    completionTimers.add(timer);
  }

  function receiveMessage(message: string, reply: (hex: string) => void): void {
    if (!message.startsWith(`8${address}`) || !message.endsWith("FF")) return;
    messages.push(addSpaces(message));
    const body = message.slice(2, -2);
    if (quirks.droppedStopCount > 0 && STOP_COMMAND.test(body)) {
      quirks.droppedStopCount -= 1;
    } else if (quirks.bufferFullCount > 0) {
      quirks.bufferFullCount -= 1;
      reply(`${replyAddress}6003FF`);
    } else {
      const outcome = interpret(body);
      if (outcome === "executed") confirmCommand(reply);
      else
        reply(
          "data" in outcome
            ? `${replyAddress}50${outcome.data}FF`
            : `${replyAddress}60${outcome.errorCode}FF`,
        );
    }
  }

  function receiveSonyPacket(packet: string, reply: (hex: string) => void): void {
    const [, type, length = "", sequence = "", payload = ""] = /^(.{4})(.{4})(.{8})(.+)$/.exec(packet) ?? [];
    if (parseInt(length, 16) * 2 !== payload.length) return;
    const replyWithHeader = (replyType: string, hex: string): void =>
      reply(replyType + (hex.length / 2).toString(16).padStart(4, "0") + sequence + hex);

    if (type === "0200" && payload === "01") {
      lastSequenceNumber = 0;
      return replyWithHeader("0201", "01");
    }
    if (type !== (payload.startsWith("09", 2) ? "0110" : "0100")) return replyWithHeader("0200", "0F02");
    const sequenceNumber = parseInt(sequence, 16);
    if (quirks.hasStrictSequence && sequenceNumber <= lastSequenceNumber)
      return replyWithHeader("0200", "0F01");
    lastSequenceNumber = sequenceNumber;
    receiveMessage(payload, (hex) => replyWithHeader("0111", hex));
  }

  return {
    ...mechanism,
    memory,
    quirks,
    packets,
    messages,
    receive(packet, reply) {
      const hex = Buffer.from(packet).toString("hex").toUpperCase();
      packets.push(addSpaces(hex));
      options.onPacket?.(addSpaces(hex));
      (transport === "sonyUdp" ? receiveSonyPacket : receiveMessage)(hex, (replyHex) => {
        if (quirks.replyStyle !== "silent") reply(Buffer.from(replyHex, "hex"));
      });
    },
    cancelCompletions: () => completionTimers.forEach(clearTimeout),
  };
}
