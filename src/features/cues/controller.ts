import { createStore, type StoreApi } from "zustand";
import type { SessionScope, VenueDevices } from "../../app/venueSession";
import { ignoreFailure } from "../../shared/async";
import { createQueryWriter } from "../../shared/database/queryWriter";
import { listCameras } from "../cameras/storage";
import { listProjectors } from "../projectors/storage";
import { describeStep } from "./descriptions";
import { createCueExecution, type CueExecution } from "./execution";
import { subscribeToRenames } from "./renames";
import type { CuePanelContent, CueState } from "./state";
import * as storage from "./storage";
import type { Cue, CueInput, CueStep } from "./types";

/** A cue can finish between the two taps of a double tap. */
export const DOUBLE_TAP_WINDOW_MS = 1000;

export interface CueController {
  store: StoreApi<CueState>;
  /**
   * Cancels any other cue and runs this one; does nothing while it is running or has only just started.
   * Never rejects: a failed step is recorded in `store` and named in a toast, since the user may be on any tab.
   */
  runCue(cue: Cue): Promise<void>;
  cancelRun(): void;
  openPanel(content: CuePanelContent): void;
  closePanel(): void;
  saveCue(input: CueInput, cueId?: string): Promise<string>;
  deleteCue(cueId: string): Promise<void>;
  /** Shows the order at once. A failed save reverts it and rejects. */
  reorderCues(cues: Cue[]): Promise<void>;
}

export function createCueController(scope: SessionScope, devices: VenueDevices): CueController {
  const { profileId, services } = scope;
  const { database, queryClient, deviceStatus, i18n } = services;
  const queryKey = storage.getCuesQueryKey(profileId);
  const commitChange = createQueryWriter(services, queryKey);
  const store = createStore<CueState>(() => ({ run: null, panel: null }));
  let latestExecution: CueExecution | null = null;
  let latestStartMs = 0;
  let isDisposed = false;

  async function reportStepFailure(cue: Cue, step: CueStep): Promise<void> {
    const cameras = await listCameras(database, profileId);
    const projectors = await listProjectors(database, profileId);
    if (isDisposed) return;
    const description = describeStep(i18n.t, step, { cameras, projectors });
    services.reportFailure(i18n.t("cues.failureToast", { name: cue.name, step: description }));
  }

  function isRepeatedTap(cue: Cue): boolean {
    const { run } = store.getState();
    if (run?.cue.id !== cue.id || run.status === "cancelled") return false;
    return run.status === "running" || performance.now() - latestStartMs < DOUBLE_TAP_WINDOW_MS;
  }

  function cancelRun(): void {
    latestExecution?.cancel();
  }

  async function runCue(cue: Cue): Promise<void> {
    if (isDisposed || isRepeatedTap(cue)) return;
    cancelRun();
    const execution: CueExecution = createCueExecution(cue, devices, {
      onChange(run) {
        if (execution === latestExecution) store.setState({ run });
      },
      onStepFailure: (step) => ignoreFailure(reportStepFailure(cue, step)),
    });
    latestExecution = execution;
    latestStartMs = performance.now();
    await execution.start();
  }

  subscribeToRenames(scope.obs, (rename) => {
    latestExecution?.followRename(rename);
    ignoreFailure(commitChange((transaction) => storage.renameStepTargets(transaction, profileId, rename)));
  });
  scope.onDispose(
    deviceStatus.subscribe(({ lifecycle }) => {
      if (lifecycle === "background") cancelRun();
    }),
  );
  scope.onDispose(() => {
    isDisposed = true;
    cancelRun();
  });

  return {
    store,
    runCue,
    cancelRun,
    openPanel: (panel) => store.setState({ panel }),
    closePanel: () => store.setState({ panel: null }),
    saveCue: (input, cueId) =>
      commitChange((transaction) => storage.writeCue(transaction, profileId, input, cueId)),
    deleteCue: (cueId) => commitChange((transaction) => storage.deleteCue(transaction, profileId, cueId)),
    reorderCues(cues) {
      queryClient.setQueryData(queryKey, cues);
      const cueIds = cues.map(({ id }) => id);
      return commitChange((transaction) => storage.writeCueOrder(transaction, profileId, cueIds));
    },
  };
}
