import { RequestFailure, type ModuleContext, type RequestHandler } from "./module";

const STATE_CHANGE_DELAY_MS = 50;
const EVENT_TYPES = { VirtualCam: "VirtualcamStateChanged", ReplayBuffer: "ReplayBufferStateChanged" };

export interface AuxiliaryOutput {
  handlers: Record<string, RequestHandler>;
  /** Tests change these while the server runs. */
  conditions: {
    isAvailable: boolean;
    /** A start succeeds and does nothing, as when OBS shows a dialog on the computer. */
    isStartBlocked: boolean;
  };
}

/** The virtual camera or the replay buffer. */
export function createAuxiliaryOutput(
  { emit, schedule }: ModuleContext,
  outputName: keyof typeof EVENT_TYPES,
): AuxiliaryOutput {
  const conditions = { isAvailable: true, isStartBlocked: false };
  let isActive = false;

  function requireAvailable(): void {
    if (!conditions.isAvailable) throw new RequestFailure(604);
  }

  function requireActive(expectedIsActive: boolean): void {
    requireAvailable();
    if (isActive !== expectedIsActive) throw new RequestFailure(isActive ? 500 : 501);
  }

  function scheduleStateChange(outputActive: boolean): void {
    schedule(() => {
      isActive = outputActive;
      const outputState = `OBS_WEBSOCKET_OUTPUT_${outputActive ? "STARTED" : "STOPPED"}`;
      emit(EVENT_TYPES[outputName], { outputActive, outputState });
    }, STATE_CHANGE_DELAY_MS);
  }

  const handlers: Record<string, RequestHandler> = {
    [`Get${outputName}Status`]() {
      requireAvailable();
      return { outputActive: isActive };
    },
    [`Start${outputName}`]() {
      requireActive(false);
      if (!conditions.isStartBlocked) scheduleStateChange(true);
    },
    [`Stop${outputName}`]() {
      requireActive(true);
      scheduleStateChange(false);
    },
  };
  if (outputName === "ReplayBuffer") {
    handlers.SaveReplayBuffer = () => {
      requireActive(true);
      schedule(
        () => emit("ReplayBufferSaved", { savedReplayPath: "/videos/Replay.mkv" }),
        STATE_CHANGE_DELAY_MS,
      );
    };
  }
  return { handlers, conditions };
}
