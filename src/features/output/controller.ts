import { createStore, type StoreApi } from "zustand";
import type { SessionScope } from "../../app/venueSession";
import { ObsUnavailableError } from "../../protocols/obs/errors";
import { delay, ignoreFailure } from "../../shared/async";
import { createRefresher } from "../../shared/refresher";
import { computePollIntervalMs, startAdaptivePolling } from "./pollSchedule";
import { readOutputSnapshot } from "./snapshot";
import { applyInterruption, applyOutputEvent, applySnapshot, INITIAL_OUTPUT_STATE } from "./state";
import { OUTPUT_KINDS, type Output, type OutputKind, type OutputState } from "./types";

/** OBS reports some failed starts, such as a missing recording directory, only in a dialog on the computer. */
const OUTPUT_PROTOCOL = {
  stream: { start: "StartStream", stop: "StopStream", event: "StreamStateChanged", startTimeoutMs: 30_000 },
  record: { start: "StartRecord", stop: "StopRecord", event: "RecordStateChanged", startTimeoutMs: 10_000 },
} as const;

const PAUSE_CHECK_COUNT = 6;
const PAUSE_CHECK_INTERVAL_MS = 250;

/** OBS reports success for a pause that it cannot perform, as when the recording shares the stream's encoder. */
export class PauseIgnoredError extends Error {
  constructor(isPaused: boolean) {
    super(`OBS accepted the request but outputPaused did not become ${isPaused}`);
  }
}

export interface OutputController {
  store: StoreApi<OutputState>;
  /** Reads the status now, ahead of the next poll. */
  refresh(): Promise<void>;
  /** Resolves when OBS accepts the request; a start that fails afterwards becomes the output's `incident`. */
  startOutput(kind: OutputKind): Promise<void>;
  stopOutput(kind: OutputKind): Promise<void>;
  /** Rejects with `PauseIgnoredError` when the status does not follow. */
  setRecordPaused(isPaused: boolean): Promise<void>;
  dismissIncident(kind: OutputKind): void;
}

export function createOutputController({ obs, services, onDispose }: SessionScope): OutputController {
  const store = createStore<OutputState>(() => INITIAL_OUTPUT_STATE);
  let isPolling = false;

  const refresh = createRefresher(
    async () => {
      if (!isPolling) throw new ObsUnavailableError("not connected");
      return readOutputSnapshot(obs);
    },
    (snapshot) => {
      if (isPolling) store.setState((state) => applySnapshot(state, snapshot, Date.now()));
    },
  );

  function getOutput(kind: OutputKind): Output {
    return store.getState()[kind];
  }

  function updateOutput(kind: OutputKind, fields: Partial<Output>): void {
    store.setState({ [kind]: { ...getOutput(kind), ...fields } });
  }

  function getPollIntervalMs(): number {
    const liveOutputs = OUTPUT_KINDS.map(getOutput).filter(({ status }) => status.phase === "live");
    return computePollIntervalMs(liveOutputs.map(({ status }) => status.durationMs));
  }

  async function requestTransition(kind: OutputKind, action: "start" | "stop"): Promise<void> {
    const phase = action === "start" ? "starting" : "stopping";
    updateOutput(kind, { phase, incident: null });
    try {
      await obs.request(OUTPUT_PROTOCOL[kind][action]);
    } catch (error) {
      const output = getOutput(kind);
      if (output.phase === phase) updateOutput(kind, { phase: output.status.phase });
      throw error;
    }
  }

  function watchOutput(kind: OutputKind): void {
    const { event, startTimeoutMs } = OUTPUT_PROTOCOL[kind];
    let startTimer: ReturnType<typeof setTimeout> | undefined;
    const failStart = (): void => updateOutput(kind, { phase: "idle", incident: "startFailed" });

    obs.onEvent(event, ({ outputState }) => {
      updateOutput(kind, applyOutputEvent(getOutput(kind), outputState));
      ignoreFailure(refresh());
    });
    store.subscribe(({ [kind]: output }, { [kind]: previous }) => {
      if (output.incident && !previous.incident) services.platform.playHaptic("failure");
      if (output.phase === previous.phase) return;
      clearTimeout(startTimer);
      if (output.phase === "starting") startTimer = setTimeout(failStart, startTimeoutMs);
    });
    onDispose(() => clearTimeout(startTimer));
  }

  OUTPUT_KINDS.forEach(watchOutput);
  obs.runWhileReady(() => {
    isPolling = true;
    // An event that arrived in the background can have begun a transition whose end was missed.
    store.setState(applyInterruption);
    const stopPolling = startAdaptivePolling(
      () => refresh().catch(() => store.setState({ isCurrent: false })),
      getPollIntervalMs,
    );
    return () => {
      isPolling = false;
      stopPolling();
      store.setState(applyInterruption);
    };
  });

  return {
    store,
    refresh,
    async startOutput(kind) {
      if (getOutput(kind).phase === "idle") await requestTransition(kind, "start");
    },
    async stopOutput(kind) {
      // A second stop would make OBS discard what it has not sent or written yet.
      const { phase } = getOutput(kind);
      if (phase !== "idle" && phase !== "stopping") await requestTransition(kind, "stop");
    },
    async setRecordPaused(isPaused) {
      await obs.request(isPaused ? "PauseRecord" : "ResumeRecord");
      for (let checkIndex = 0; checkIndex < PAUSE_CHECK_COUNT; checkIndex += 1) {
        if (checkIndex > 0) await delay(PAUSE_CHECK_INTERVAL_MS);
        await refresh();
        if (getOutput("record").phase !== (isPaused ? "live" : "paused")) return;
      }
      throw new PauseIgnoredError(isPaused);
    },
    dismissIncident: (kind) => updateOutput(kind, { incident: null }),
  };
}
