import type { VenueDevices } from "../../app/venueSession";
import type { CueStep } from "./types";

export type DeviceStep = Exclude<CueStep, { type: "wait" }>;

/** Equal for the steps that go to the same device. */
export function getDeviceKey(step: DeviceStep): string {
  if (step.type === "camera") return `camera:${step.cameraId}`;
  if (step.type === "projector") return `projector:${step.projectorId}`;
  return step.type === "slides" ? "slides" : "obs";
}

export function sendStepCommand(
  { scenes, audio, cameras, slides, projectors }: VenueDevices,
  step: DeviceStep,
): Promise<void> {
  switch (step.type) {
    case "scene":
      return scenes.setProgramScene(step.sceneName);
    case "mute":
      return audio.setMuted(step.inputName, step.isMuted);
    case "volume":
      return audio.setVolume(step.inputName, step.volumeDb);
    case "camera":
      return step.shotKind === "preset"
        ? cameras.recallPreset(step.cameraId, step.slot)
        : cameras.recallPosition(step.cameraId, step.slot);
    case "slides":
      return step.action === "next" ? slides.showNextSlide() : slides.setBlank(step.action === "blank");
    case "projector":
      return step.action === "powerOn" || step.action === "powerOff"
        ? projectors.setPower(step.projectorId, step.action === "powerOn")
        : projectors.setMute(step.projectorId, step.action === "mute");
  }
}
