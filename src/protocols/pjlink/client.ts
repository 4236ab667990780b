import { Mutex } from "async-mutex";
import { createCommandChannel, type PjlinkPlatform, type PjlinkTarget } from "./commandChannel";
import { hasPjlinkReason } from "./errors";
import {
  parseFaults,
  parseLampHours,
  parseMute,
  parsePower,
  QUERY_PARAMETER,
  type CommandName,
  type Fault,
  type PowerState,
} from "./messages";

/** Just long enough for a command and the read that follows it to share a connection. */
const IDLE_DISCONNECT_MS = 50;

export interface PjlinkStatus {
  power: PowerState;
  /** Null unless the projector is on and reports it. */
  isMuted: boolean | null;
}

/** Each list is empty when the projector does not report it. */
export interface PjlinkHealth {
  lampHours: number[];
  faults: Fault[];
}

/** Calls run one at a time, in call order, and reject with `PjlinkError`. */
export interface PjlinkClient {
  readStatus(): Promise<PjlinkStatus>;
  readHealth(): Promise<PjlinkHealth>;
  /** Resolves when the projector has accepted the command, which is before it has finished. */
  setPower(isOn: boolean): Promise<void>;
  setMute(isMuted: boolean): Promise<void>;
}

/** Aborting `signal` closes the connection and rejects every call, pending or later. */
export function createPjlinkClient(
  platform: PjlinkPlatform,
  target: PjlinkTarget,
  signal: AbortSignal,
): PjlinkClient {
  const channel = createCommandChannel(platform, target, signal);
  const lock = new Mutex();
  const unsupportedNames = new Set<CommandName>();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  signal.addEventListener("abort", () => {
    clearTimeout(idleTimer);
    channel.disconnect();
  });

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return lock.runExclusive(async () => {
      clearTimeout(idleTimer);
      try {
        return await operation();
      } finally {
        if (!signal.aborted) idleTimer = setTimeout(channel.disconnect, IDLE_DISCONNECT_MS);
      }
    });
  }

  function sendQuery(name: CommandName): Promise<string> {
    return channel.sendCommand(name, QUERY_PARAMETER);
  }

  async function sendSetCommand(name: CommandName, parameter: string): Promise<void> {
    await runExclusive(() => channel.sendCommand(name, parameter));
  }

  async function readMute(): Promise<boolean | null> {
    try {
      return parseMute(await sendQuery("AVMT"));
    } catch (error) {
      if (hasPjlinkReason(error, "unsupported", "unavailable", "fault", "malformed")) return null;
      throw error;
    }
  }

  async function readOptionalList<Item>(
    name: CommandName,
    parse: (value: string) => Item[],
  ): Promise<Item[]> {
    if (unsupportedNames.has(name)) return [];
    try {
      return parse(await sendQuery(name));
    } catch (error) {
      if (hasPjlinkReason(error, "disconnected", "authentication")) throw error;
      if (hasPjlinkReason(error, "unsupported")) unsupportedNames.add(name);
      return [];
    }
  }

  return {
    readStatus: () =>
      runExclusive(async () => {
        const power = parsePower(await sendQuery("POWR"));
        // The mute query commonly fails in every other power state.
        return { power, isMuted: power === "on" ? await readMute() : null };
      }),
    readHealth: () =>
      runExclusive(async () => ({
        faults: await readOptionalList("ERST", parseFaults),
        lampHours: await readOptionalList("LAMP", parseLampHours),
      })),
    setPower: (isOn) => sendSetCommand("POWR", isOn ? "1" : "0"),
    setMute: (isMuted) => sendSetCommand("AVMT", isMuted ? "31" : "30"),
  };
}
