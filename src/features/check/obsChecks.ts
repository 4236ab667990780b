import type { StoreApi } from "zustand";
import type { AudioInput, InputLevel } from "../../protocols/obs/audio";
import { createDeferred } from "../../shared/async";
import { isActiveLevel } from "../audio/levels";
import { selectIsLoaded, selectVisibleInputs } from "../audio/state";
import { isFinalFailure, selectIsReady } from "../connection/state";
import { formatDiskSpace } from "../output/formatters";
import { selectFreeDiskSpaceMb, selectIsDiskSpaceLow } from "../output/selectors";
import { describeAudioResult } from "./results";
import { applyGroupRemoval, type CheckResult } from "./state";
import type { CheckContext } from "./types";

/** Spans a pause between two sentences. */
const METERING_DURATION_MS = 3000;

/** Resolves to true when `predicate` holds for the state of `store`, or to false when the run aborts first. */
async function waitForState<State>(
  { raceWithAbort }: CheckContext,
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<boolean> {
  if (predicate(store.getState())) return true;
  const match = createDeferred<true>();
  const unsubscribe = store.subscribe((state) => {
    if (predicate(state)) match.resolve(true);
  });
  const isMatch = await raceWithAbort(match.promise);
  unsubscribe();
  return isMatch ?? false;
}

async function testConnection(context: CheckContext): Promise<CheckResult> {
  const { session, services, raceWithAbort } = context;
  const { t } = services.i18n;
  const { obs, output } = session;
  const initialState = obs.store.getState();
  const isDisconnected = initialState.status === "failed" || initialState.status === "reconnecting";
  if (isDisconnected && !isFinalFailure(initialState.failure)) obs.retry();
  await waitForState(context, obs.store, (state) => selectIsReady(state) || state.status === "failed");

  const state = obs.store.getState();
  if (state.status !== "connected") {
    const failure = state.failure ?? "unreachable";
    const detail = `${t(`connection.failure.${failure}`)}. ${t(`connection.help.${failure}`)}`;
    return { status: "failed", detail };
  }
  // An open socket can outlive OBS by seconds, so only a response proves that it is reachable.
  const response = await raceWithAbort(output.refresh()).catch(() => null);
  return response === null
    ? { status: "failed", detail: t("check.obs.notAnswering") }
    : { status: "done", detail: t("check.obs.ready") };
}

function getDiskResult({ session, services: { i18n } }: CheckContext): CheckResult {
  const state = session.output.store.getState();
  const freeSpaceMb = selectFreeDiskSpaceMb(state);
  if (freeSpaceMb === null) return { status: "warning", detail: i18n.t("check.disk.unknown") };
  const size = formatDiskSpace(freeSpaceMb, i18n.language);
  return selectIsDiskSpaceLow(state)
    ? { status: "warning", detail: i18n.t("check.disk.low", { size }) }
    : { status: "done", detail: i18n.t("check.disk.ready", { size }) };
}

/** Meters `inputs` until each is audible or `METERING_DURATION_MS` has passed. */
async function checkInputs(context: CheckContext, inputs: AudioInput[]): Promise<void> {
  const { session, services, raceWithAbort, startRow } = context;
  const { t } = services.i18n;
  const pendingRows = new Map(
    inputs.map((input) => [
      input.name,
      { input, setResult: startRow({ group: "audio", id: input.name, title: input.name }) },
    ]),
  );
  const peaks = new Map<string, InputLevel>();
  const meteringEnd = createDeferred();
  let hasLevels = false;

  const timer = setTimeout(meteringEnd.resolve, METERING_DURATION_MS);
  const unsubscribe = session.audio.subscribeToLevels((levels) => {
    hasLevels = true;
    for (const [name, { input, setResult }] of pendingRows) {
      const level = levels.get(name);
      if (!level) continue;
      if (level.preFaderDb >= (peaks.get(name)?.preFaderDb ?? -Infinity)) peaks.set(name, level);
      if (!isActiveLevel(input.isMuted ? level.preFaderDb : level.levelDb)) continue;
      setResult(describeAudioResult(t, input, level));
      pendingRows.delete(name);
    }
    if (pendingRows.size === 0) meteringEnd.resolve();
  });
  await raceWithAbort(meteringEnd.promise);
  clearTimeout(timer);
  unsubscribe();

  const isMetered = hasLevels && selectIsReady(session.obs.store.getState());
  for (const [name, { input, setResult }] of pendingRows) {
    setResult(
      isMetered
        ? describeAudioResult(t, input, peaks.get(name))
        : { status: "warning", detail: t("check.audio.noLevels") },
    );
  }
}

/** Checks the connection, and through it the disk space and each visible audio input. */
export async function checkObs(context: CheckContext): Promise<void> {
  const { session, services, store, startRow } = context;
  const { t } = services.i18n;
  const setConnectionResult = startRow({ group: "obs", id: "connection", title: t("check.obs.title") });
  const setDiskResult = startRow({ group: "obs", id: "disk", title: t("check.disk.title") });
  const setAudioResult = startRow({ group: "audio", id: "inputs", title: t("check.audio.title") });

  const connectionResult = await testConnection(context);
  setConnectionResult(connectionResult);
  if (connectionResult.status !== "done") {
    const untestedResult: CheckResult = { status: "waiting", detail: t("check.needsObs") };
    setDiskResult(untestedResult);
    return setAudioResult(untestedResult);
  }
  setDiskResult(getDiskResult(context));

  const audioStore = session.audio.store;
  if (!(await waitForState(context, audioStore, (state) => state.isCurrent && selectIsLoaded(state)))) {
    return setAudioResult({ status: "warning", detail: t("check.audio.noLevels") });
  }
  const inputs = selectVisibleInputs(audioStore.getState());
  if (inputs.length === 0) return setAudioResult({ status: "warning", detail: t("check.audio.none") });
  store.setState((state) => applyGroupRemoval(state, "audio"));
  await checkInputs(context, inputs);
}
