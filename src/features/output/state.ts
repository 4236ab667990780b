import { filterSamplesAfter, HISTORY_DURATION_MS, subtractCounters } from "./samples";
import { IDLE_STATUS } from "./snapshot";
import type { Output, OutputKind, OutputSample, OutputSnapshot, OutputState, OutputStatus } from "./types";

const IDLE_OUTPUT: Output = { phase: "idle", incident: null, status: IDLE_STATUS, samples: [] };

export const INITIAL_OUTPUT_STATE: OutputState = {
  stream: IDLE_OUTPUT,
  record: IDLE_OUTPUT,
  stats: null,
  readAtMs: 0,
  isCurrent: false,
};

function isRunning({ phase }: Output): boolean {
  return phase === "live" || phase === "reconnecting" || phase === "paused";
}

/** Uses the event's `outputState` only: its `outputActive` is false while reconnecting or paused. */
export function applyOutputEvent(output: Output, outputState: string): Output {
  switch (outputState) {
    case "OBS_WEBSOCKET_OUTPUT_STARTING":
      return { ...output, phase: "starting", incident: null };
    case "OBS_WEBSOCKET_OUTPUT_STARTED":
      return { ...output, phase: "live", incident: null };
    case "OBS_WEBSOCKET_OUTPUT_STOPPING":
      // This also withdraws the incident of a STOPPED event that overtook it.
      return { ...output, phase: "stopping", incident: null };
    case "OBS_WEBSOCKET_OUTPUT_STOPPED":
      if (output.phase === "starting") return { ...output, phase: "idle", incident: "startFailed" };
      if (isRunning(output)) return { ...output, phase: "idle", incident: "endedUnexpectedly" };
      // "stopping" lasts until a status confirms it, since the status can lag behind this event.
      return output;
    default:
      // Reconnecting and pausing show in the status that is read after every event.
      return output;
  }
}

function resolvePhase(
  output: Output,
  status: OutputStatus,
  wasObserved: boolean,
): Pick<Output, "phase" | "incident"> {
  if (status.phase !== "idle") {
    return { phase: output.phase === "stopping" ? "stopping" : status.phase, incident: null };
  }
  if (isRunning(output)) {
    return { phase: "idle", incident: wasObserved ? "endedUnexpectedly" : "endedUnobserved" };
  }
  return { phase: output.phase === "starting" ? "starting" : "idle", incident: output.incident };
}

export function applySnapshot(state: OutputState, snapshot: OutputSnapshot, timeMs: number): OutputState {
  function appendSample({ samples, status: previous }: Output, status: OutputStatus): OutputSample[] {
    const history = filterSamplesAfter(samples, timeMs - HISTORY_DURATION_MS);
    if (!state.isCurrent || previous.phase === "idle" || status.phase === "idle") return history;
    return [
      ...history,
      { ...subtractCounters(status, previous), timeMs, intervalMs: timeMs - state.readAtMs },
    ];
  }

  function applyStatus(kind: OutputKind): Output {
    const [output, status] = [state[kind], snapshot[kind]];
    return {
      ...resolvePhase(output, status, state.isCurrent),
      status,
      samples: appendSample(output, status),
    };
  }

  return {
    stream: applyStatus("stream"),
    record: applyStatus("record"),
    stats: snapshot.stats,
    readAtMs: timeMs,
    isCurrent: true,
  };
}

/** The event that ends "starting" or "stopping" may be missed from here on, so the next status decides. */
export function applyInterruption(state: OutputState): OutputState {
  const clearTransition = (output: Output): Output =>
    isRunning(output) ? output : { ...output, phase: "idle" };
  return {
    ...state,
    stream: clearTransition(state.stream),
    record: clearTransition(state.record),
    isCurrent: false,
  };
}
