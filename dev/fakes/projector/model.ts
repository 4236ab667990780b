export interface ProjectorModelOptions {
  power?: "off" | "on" | "cooling" | "warming";
  /** The AVMT value. */
  mute?: string;
  /** One entry a lamp. Without any, LAMP is answered with ERR1, as on some laser models. */
  lampHours?: number[];
  /** The six ERST digits. */
  errorStatus?: string;
  /** How long warming and cooling last. With 0 the projector reports neither. */
  transitionMs?: number;
}

export interface ProjectorModel {
  /** Writable, to stand for the projector's own remote control. */
  state: Required<ProjectorModelOptions>;
  /** Returns the value of the response. */
  execute(name: string, parameter: string): string;
  stop(): void;
}

const POWER_VALUES = { off: "0", on: "1", cooling: "2", warming: "3" };
const FIXED_VALUES: Record<string, string> = {
  NAME: "Stand-in",
  INF1: "Boothless",
  INF2: "Projector",
  CLSS: "1",
};

/** The behaviour of a class 1 projector, apart from its network interface. */
export function createProjectorModel({
  power = "on",
  mute = "30",
  lampHours = [1240],
  errorStatus = "000000",
  transitionMs = 8000,
}: ProjectorModelOptions): ProjectorModel {
  const state = { power, mute, lampHours, errorStatus, transitionMs };
  let transitionTimer: ReturnType<typeof setTimeout> | undefined;

  function startTransition(transition: "warming" | "cooling"): void {
    const finalPower = transition === "warming" ? "on" : "off";
    state.power = state.transitionMs === 0 ? finalPower : transition;
    if (state.transitionMs > 0)
      transitionTimer = setTimeout(() => (state.power = finalPower), state.transitionMs);
  }

  function executePower(parameter: string): string {
    if (parameter === "?") return POWER_VALUES[state.power];
    if (parameter !== "0" && parameter !== "1") return "ERR2";
    if (state.power === "warming" || state.power === "cooling") return "ERR3";
    if (parameter !== POWER_VALUES[state.power]) {
      state.mute = "30";
      startTransition(parameter === "1" ? "warming" : "cooling");
    }
    return "OK";
  }

  function executeMute(parameter: string): string {
    if (state.power !== "on") return "ERR3";
    if (parameter === "?") return state.mute;
    if (!/^[123][01]$/.test(parameter)) return "ERR2";
    state.mute = parameter.endsWith("0") ? "30" : parameter;
    return "OK";
  }

  if (power === "warming" || power === "cooling") startTransition(power);

  return {
    state,
    stop: () => clearTimeout(transitionTimer),
    execute(name, parameter) {
      if (name === "POWR") return executePower(parameter);
      if (name === "AVMT") return executeMute(parameter);
      if (parameter !== "?") return "ERR1";
      if (name === "ERST") return state.errorStatus;
      if (name !== "LAMP") return FIXED_VALUES[name] ?? "ERR1";
      return state.lampHours.map((hours) => `${hours} ${state.power === "on" ? 1 : 0}`).join(" ") || "ERR1";
    },
  };
}
