import { createStore, type StoreApi } from "zustand";
import type { SessionScope } from "../../app/venueSession";
import type { ViscaClient } from "../../protocols/visca/client";
import { detectTransport } from "../../protocols/visca/detectTransport";
import { ViscaTimeoutError } from "../../protocols/visca/errors";
import { createViscaNetwork } from "../../protocols/visca/network";
import type { FocusMode, ViscaTarget } from "../../protocols/visca/types";
import { ignoreFailure } from "../../shared/async";
import { createQueryWriter } from "../../shared/database/queryWriter";
import { createClientPool } from "./clientPool";
import { CameraTargetMissingError, getCameraFailureKey } from "./errors";
import { createManualControl, type ManualControl } from "./manualControl";
import { assertValidSlot, toPresetNumber } from "./slots";
import * as storage from "./storage";
import type { Camera, CameraInput, CameraKey, ShotKind } from "./types";

export interface CameraState {
  selectedCameraId: string | null;
  /** By camera id: the shot that this app last sent the camera to, until it moves the camera again. */
  activeShots: Record<string, { kind: ShotKind; slot: number } | undefined>;
  /** True when a timeout may be due to another app that holds the port which Sony cameras reply to. */
  isReplyPortBusy: boolean;
}

/** Commands reject with a `ViscaError`, a `CameraTargetMissingError`, or a `RangeError` for a bad slot. */
export interface CameraController {
  store: StoreApi<CameraState>;
  manual: ManualControl;
  selectCamera(cameraId: string): void;
  recallPreset(cameraId: string, slot: number): Promise<void>;
  recallPosition(cameraId: string, slot: number): Promise<void>;
  moveHome(cameraId: string): Promise<void>;
  /** Resolves when the camera answers. It changes nothing. */
  testCamera(cameraId: string): Promise<void>;
  /** Resolves to the transport and port that answer at the host of `target`, or to null. */
  detectTransport(target: ViscaTarget, signal?: AbortSignal): Promise<ViscaTarget | null>;
  readFocusMode(cameraId: string): Promise<FocusMode>;
  setFocusMode(cameraId: string, mode: FocusMode): Promise<void>;
  /** Saves the current shot in `slot`. Nothing is written unless the camera answers. */
  storeShot(cameraId: string, kind: ShotKind, slot: number, label: string | null): Promise<void>;
  renameShot(cameraId: string, kind: ShotKind, slot: number, label: string | null): Promise<void>;
  setPanSpeed(cameraId: string, panSpeed: number): Promise<void>;
  saveCamera(input: CameraInput, cameraId?: string): Promise<string>;
  deleteCamera(cameraId: string): Promise<void>;
  /** Shows the toast for a rejected command. */
  reportFailure(error: unknown): void;
}

export function createCameraController(scope: SessionScope): CameraController {
  const { services, profileId, obs } = scope;
  const { database, queryClient } = services;
  const queryKey = storage.getCamerasQueryKey(profileId);
  const commitChange = createQueryWriter(services, queryKey);
  const store = createStore<CameraState>(() => ({
    selectedCameraId: null,
    activeShots: {},
    isReplyPortBusy: false,
  }));
  const network = createViscaNetwork(services.platform.sockets);
  const pool = createClientPool(network.createLink, reportFailure);
  let isDisposed = false;
  scope.onDispose(() => (isDisposed = true));

  function reportFailure(error: unknown): void {
    store.setState({ isReplyPortBusy: error instanceof ViscaTimeoutError && network.isReplyPortBusy() });
    services.reportFailure(services.i18n.t(getCameraFailureKey(error)));
  }

  function getKey(cameraId: string): CameraKey {
    return { profileId, cameraId };
  }

  /** Finds the camera without a database read while a screen shows the list. */
  function findCachedCamera(cameraId: string): Camera | undefined {
    return queryClient.getQueryData<Camera[]>(queryKey)?.find(({ id }) => id === cameraId);
  }

  async function runCommand<Result>(
    cameraId: string,
    command: (client: ViscaClient, camera: Camera) => Promise<Result>,
  ): Promise<Result> {
    const camera =
      findCachedCamera(cameraId) ??
      (await storage.listCameras(database, profileId)).find(({ id }) => id === cameraId);
    if (!camera || isDisposed) throw new CameraTargetMissingError(`The open venue has no camera ${cameraId}`);
    return command(pool.getClient(camera), camera);
  }

  function setActiveShot(cameraId: string, shot?: CameraState["activeShots"][string]): void {
    const { activeShots } = store.getState();
    if (activeShots[cameraId] !== shot) store.setState({ activeShots: { ...activeShots, [cameraId]: shot } });
  }

  async function recallShot(cameraId: string, kind: ShotKind, slot: number): Promise<void> {
    assertValidSlot(kind, slot);
    const shot = { kind, slot };
    setActiveShot(cameraId, shot);
    try {
      await runCommand(cameraId, (client, camera) => {
        if (kind === "preset") return client.recallPreset(toPresetNumber(camera, slot));
        const position = camera.positions.find((candidate) => candidate.slot === slot);
        if (!position) throw new CameraTargetMissingError(`Position slot ${slot} of ${cameraId} is empty`);
        return client.moveToPosition(position, camera.panSpeed);
      });
    } catch (error) {
      if (store.getState().activeShots[cameraId] === shot) setActiveShot(cameraId);
      throw error;
    }
  }

  async function storeShot(
    cameraId: string,
    kind: ShotKind,
    slot: number,
    label: string | null,
  ): Promise<void> {
    assertValidSlot(kind, slot);
    const now = new Date().toISOString();
    if (kind === "preset") {
      await runCommand(cameraId, (client, camera) => client.storePreset(toPresetNumber(camera, slot)));
      const preset = { slot, label, storedAt: now };
      await commitChange((transaction) => storage.writePreset(transaction, getKey(cameraId), preset));
    } else {
      const position = {
        ...(await runCommand(cameraId, (client) => client.readPosition())),
        slot,
        label,
        savedAt: now,
      };
      await commitChange((transaction) => storage.writePosition(transaction, getKey(cameraId), position));
    }
    setActiveShot(cameraId, { kind, slot });
  }

  function followRename(oldName: string, newName: string): void {
    ignoreFailure(
      commitChange((transaction) => storage.renameLinkedSource(transaction, profileId, oldName, newName)),
    );
  }

  obs.onEvent("InputNameChanged", ({ oldInputName, inputName }) => followRename(oldInputName, inputName));
  obs.onEvent("SceneNameChanged", ({ oldSceneName, sceneName }) => followRename(oldSceneName, sceneName));

  return {
    store,
    manual: createManualControl(scope, { pool, findCamera: findCachedCamera, onMove: setActiveShot }),
    selectCamera: (selectedCameraId) => store.setState({ selectedCameraId }),
    recallPreset: (cameraId, slot) => recallShot(cameraId, "preset", slot),
    recallPosition: (cameraId, slot) => recallShot(cameraId, "position", slot),
    moveHome(cameraId) {
      setActiveShot(cameraId);
      return runCommand(cameraId, (client) => client.moveHome());
    },
    testCamera: (cameraId) => runCommand(cameraId, (client) => client.ping()),
    async detectTransport(target, signal) {
      const detectedTarget = await detectTransport(target, network.createLink, signal);
      store.setState({ isReplyPortBusy: !detectedTarget && network.isReplyPortBusy() });
      return detectedTarget;
    },
    readFocusMode: (cameraId) => runCommand(cameraId, (client) => client.readFocusMode()),
    setFocusMode: (cameraId, mode) => runCommand(cameraId, (client) => client.setFocusMode(mode)),
    storeShot,
    renameShot: (cameraId, kind, slot, label) =>
      commitChange((transaction) =>
        storage.writeShotLabel(transaction, getKey(cameraId), { kind, slot, label }),
      ),
    setPanSpeed(cameraId, panSpeed) {
      queryClient.setQueryData<Camera[]>(queryKey, (cameras) =>
        cameras?.map((camera) => (camera.id === cameraId ? { ...camera, panSpeed } : camera)),
      );
      return commitChange((transaction) => storage.writePanSpeed(transaction, getKey(cameraId), panSpeed));
    },
    saveCamera: (input, cameraId) =>
      commitChange((transaction) => storage.writeCamera(transaction, profileId, input, cameraId)),
    deleteCamera: (cameraId) =>
      commitChange((transaction) => storage.deleteCamera(transaction, getKey(cameraId))),
    reportFailure,
  };
}
