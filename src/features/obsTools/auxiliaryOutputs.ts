import { RequestStatus } from "../../protocols/obs/constants";
import { ObsUnavailableError } from "../../protocols/obs/errors";
import type { RequestResult } from "../../protocols/obs/types";
import { createDeferred } from "../../shared/async";
import { requireBoolean } from "../../shared/json";
import type { ObsConnection } from "../connection/obsConnection";
import { ChangeIgnoredError } from "./errors";
import { createResource, type Resource } from "./resource";

const STATE_CHANGE_TIMEOUT_MS = 10_000;
const SAVE_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 2000;

const REQUEST_TYPES = {
  virtualCamera: { on: "StartVirtualCam", off: "StopVirtualCam" },
  replayBuffer: { on: "StartReplayBuffer", off: "StopReplayBuffer" },
} as const;

export type AuxiliaryOutputKind = keyof typeof REQUEST_TYPES;
export type AuxiliaryOutputPhase = "unavailable" | "off" | "starting" | "on" | "stopping";

export interface AuxiliaryOutputs extends Resource<Record<AuxiliaryOutputKind, AuxiliaryOutputPhase>> {
  setActive(kind: AuxiliaryOutputKind, isActive: boolean): Promise<void>;
  /** Resolves when OBS has written the file. */
  saveReplay(): Promise<void>;
}

function parsePhase({ code, data }: RequestResult<{ outputActive: boolean }>): AuxiliaryOutputPhase {
  if (code === RequestStatus.invalidResourceState) return "unavailable";
  return requireBoolean(data.outputActive, "outputActive") ? "on" : "off";
}

export function createAuxiliaryOutputs(obs: ObsConnection): AuxiliaryOutputs {
  const { submitChange, ...resource } = createResource(obs, {
    async read() {
      const [camera, replay] = await obs.requestBatch([["GetVirtualCamStatus"], ["GetReplayBufferStatus"]]);
      return { virtualCamera: parsePhase(camera), replayBuffer: parsePhase(replay) };
    },
    eventTypes: ["VirtualcamStateChanged", "ReplayBufferStateChanged"],
    // Enabling the replay buffer in OBS's settings emits no event.
    pollIntervalMs: POLL_INTERVAL_MS,
  });

  return {
    ...resource,
    setActive(kind, isActive) {
      const targetPhase = isActive ? "on" : "off";
      const interimPhase = isActive ? "starting" : "stopping";
      return submitChange({
        controlId: kind,
        timeoutMs: STATE_CHANGE_TIMEOUT_MS,
        send: () => obs.request(REQUEST_TYPES[kind][targetPhase]),
        predict: (phases) => (phases[kind] === targetPhase ? phases : { ...phases, [kind]: interimPhase }),
        isApplied: (phases) => phases[kind] === targetPhase,
      });
    },
    async saveReplay() {
      const saved = createDeferred<unknown>();
      const timer = setTimeout(
        () => saved.reject(new ChangeIgnoredError("savedReplay", SAVE_TIMEOUT_MS)),
        SAVE_TIMEOUT_MS,
      );
      const subscriptions = [
        obs.onEvent("ReplayBufferSaved", saved.resolve),
        obs.store.subscribe(({ status }) => {
          if (status !== "connected") saved.reject(new ObsUnavailableError("not connected"));
        }),
      ];
      try {
        await Promise.all([obs.request("SaveReplayBuffer"), saved.promise]);
      } finally {
        clearTimeout(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      }
    },
  };
}
