import { HOME_POSE, type Mechanism, type Pose } from "./mechanism";

/** Messages are upper-case hexadecimal without spaces, address byte or terminator. */
export type Outcome = "executed" | { data: string } | { errorCode: string };

export interface CameraMemory {
  presets: Map<number, Pose>;
  focusMode: "auto" | "manual";
}

export interface Dialect {
  /** The nibble counts of pan and tilt. */
  nibbleCounts: [pan: number, tilt: number];
  /** Like Sony models whose absolute move takes one speed. */
  requiresZeroTiltSpeed: boolean;
}

const SYNTAX_ERROR = { errorCode: "02" };
const NOT_EXECUTABLE = { errorCode: "41" };

function formatNibbles(value: number, nibbleCount: number): string {
  const digits = BigInt.asUintN(nibbleCount * 4, BigInt(value))
    .toString(16)
    .padStart(nibbleCount, "0");
  return digits.toUpperCase().replace(/./g, "0$&");
}

function parseNibbles(text: string): number {
  return parseInt(text.replace(/0(.)/g, "$1"), 16);
}

function parseSignedNibbles(text: string): number {
  return Number(BigInt.asIntN(text.length * 2, BigInt(parseNibbles(text))));
}

function parseLensVelocity(direction: string, speed: string): number {
  return direction === "0" ? 0 : (direction === "2" ? 1 : -1) * (Number(speed) + 1);
}

export function createInterpreter(
  mechanism: Mechanism,
  memory: CameraMemory,
  { nibbleCounts: [panNibbleCount, tiltNibbleCount], requiresZeroTiltSpeed }: Dialect,
): (message: string) => Outcome {
  function drivePanTilt(
    panSpeed: string,
    tiltSpeed: string,
    panWay: string,
    tiltWay: string,
  ): Outcome | void {
    const pan = parseInt(panSpeed, 16);
    const tilt = parseInt(tiltSpeed, 16);
    if (pan < 1 || pan > 24 || tilt < 1 || tilt > 20) return SYNTAX_ERROR;
    mechanism.drive({ pan: { 1: -pan, 2: pan }[panWay] ?? 0, tilt: { 1: tilt, 2: -tilt }[tiltWay] ?? 0 });
  }

  function moveAbsolute(tiltSpeed: string, pan: string, tilt: string): Outcome | void {
    if ((tiltSpeed === "00") !== (requiresZeroTiltSpeed || panNibbleCount === 5)) return SYNTAX_ERROR;
    mechanism.moveTo({ pan: parseSignedNibbles(pan), tilt: parseSignedNibbles(tilt) });
  }

  function driveFocus(direction: string, speed: string): Outcome | void {
    if (memory.focusMode === "auto" && direction !== "0") return NOT_EXECUTABLE;
    mechanism.drive({ focus: parseLensVelocity(direction, speed) });
  }

  function reportPanTilt(): Outcome {
    const { pan, tilt } = mechanism.getPose();
    return { data: formatNibbles(pan, panNibbleCount) + formatNibbles(tilt, tiltNibbleCount) };
  }

  const handlers: [RegExp, (...groups: string[]) => Outcome | void][] = [
    [/^010601(..)(..)0([123])0([123])$/, drivePanTilt],
    [new RegExp(`^010602..(..)((?:0.){${panNibbleCount}})((?:0.){${tiltNibbleCount}})$`), moveAbsolute],
    [/^010604$/, () => mechanism.moveTo({ pan: 0, tilt: 0 })],
    [
      /^010407([023])([0-7])$/,
      (direction, speed) => mechanism.drive({ zoom: parseLensVelocity(direction, speed) }),
    ],
    [/^010408([023])([0-7])$/, driveFocus],
    [/^010447((?:0.){4})$/, (zoom) => mechanism.moveTo({ zoom: parseNibbles(zoom) })],
    [/^01043F01(..)$/, (number) => void memory.presets.set(parseInt(number, 16), mechanism.getPose())],
    [/^01043F02(..)$/, (number) => mechanism.moveTo(memory.presets.get(parseInt(number, 16)) ?? HOME_POSE)],
    [/^0104380([23])$/, (mode) => void (memory.focusMode = mode === "2" ? "auto" : "manual")],
    [/^090400$/, () => ({ data: "02" })],
    [/^090438$/, () => ({ data: memory.focusMode === "auto" ? "02" : "03" })],
    [/^090447$/, () => ({ data: formatNibbles(mechanism.getPose().zoom, 4) })],
    [/^090612$/, reportPanTilt],
  ];

  return (message) => {
    for (const [pattern, handle] of handlers) {
      const match = pattern.exec(message);
      if (match) return handle(...match.slice(1)) ?? "executed";
    }
    return SYNTAX_ERROR;
  };
}
