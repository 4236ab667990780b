import type { TFunction } from "i18next";
import type { IconName } from "../../components/Icon";
import type { Dialogs } from "../../shared/dialogs";
import { listSlots } from "../cameras/slots";
import type { Camera } from "../cameras/types";
import { describeShot } from "./descriptions";
import { STEP_ICON_NAMES } from "./icons";
import type { CueTargets } from "./targets";
import { PROJECTOR_ACTIONS, SLIDE_ACTIONS, type CueStep, type StepType } from "./types";

const DEFAULT_WAIT_MS = 2000;
const STEP_TYPES: readonly StepType[] = ["scene", "mute", "volume", "camera", "slides", "projector", "wait"];

interface MenuOption {
  label: string;
  icon?: IconName;
  result: CueStep | StepMenu;
}

export interface StepMenu {
  title: string;
  options: MenuOption[];
  /** Explains why `options` is empty. */
  emptyMessage?: string;
}

function createShotMenu(t: TFunction, camera: Camera): StepMenu {
  const shots = [
    ...listSlots("preset").map((slot) => ({ shotKind: "preset" as const, slot })),
    ...camera.positions.map(({ slot }) => ({ shotKind: "position" as const, slot })),
  ];
  return {
    title: camera.name,
    options: shots.map((shot) => ({
      label: describeShot(t, camera, shot.shotKind, shot.slot),
      result: { type: "camera", cameraId: camera.id, ...shot },
    })),
  };
}

function createMuteMenu(t: TFunction, inputName: string): StepMenu {
  return {
    title: inputName,
    options: [
      { label: t("cues.mute"), icon: "mic-off-outline", result: { type: "mute", inputName, isMuted: true } },
      { label: t("cues.unmute"), icon: "mic-outline", result: { type: "mute", inputName, isMuted: false } },
    ],
  };
}

function createProjectorMenu(t: TFunction, title: string, projectorId: string): StepMenu {
  return {
    title,
    options: PROJECTOR_ACTIONS.map((action) => ({
      label: t(`cues.projectorAction.${action}`),
      result: { type: "projector", projectorId, action },
    })),
  };
}

function listTargetOptions(
  t: TFunction,
  type: Exclude<StepType, "wait">,
  targets: CueTargets,
): MenuOption[] | undefined {
  switch (type) {
    case "scene":
      return targets.sceneNames?.map((sceneName) => ({ label: sceneName, result: { type, sceneName } }));
    case "mute":
      return targets.inputNames?.map((inputName) => ({
        label: inputName,
        result: createMuteMenu(t, inputName),
      }));
    case "volume":
      return targets.inputNames?.map((inputName) => ({
        label: inputName,
        result: { type, inputName, volumeDb: 0 },
      }));
    case "camera":
      return targets.cameras?.map((camera) => ({ label: camera.name, result: createShotMenu(t, camera) }));
    case "slides":
      return (targets.hasSlideServer ? SLIDE_ACTIONS : []).map((action) => ({
        label: t(`cues.slideAction.${action}`),
        result: { type, action },
      }));
    case "projector":
      return targets.projectors?.map(({ id, name }) => ({
        label: name,
        result: createProjectorMenu(t, name, id),
      }));
  }
}

/** What choosing `type` leads to. A wait has no target, so it is a step at once. */
export function createTypeMenu(t: TFunction, type: StepType, targets: CueTargets): StepMenu | CueStep {
  if (type === "wait") return { type, durationMs: DEFAULT_WAIT_MS };
  const options = listTargetOptions(t, type, targets);
  const isObsUnavailable = !options && (type === "scene" || type === "mute" || type === "volume");
  const targetKind = type === "mute" || type === "volume" ? "input" : type;
  return {
    title: t(`cues.stepType.${type}`),
    options: options ?? [],
    emptyMessage: t(isObsUnavailable ? "cues.noTargets.obsUnavailable" : `cues.noTargets.${targetKind}`),
  };
}

export function createAddStepMenu(t: TFunction, targets: CueTargets): StepMenu {
  return {
    title: t("cues.addStep"),
    options: STEP_TYPES.map((type) => ({
      label: t(`cues.stepType.${type}`),
      icon: STEP_ICON_NAMES[type],
      result: createTypeMenu(t, type, targets),
    })),
  };
}

/** Shows one menu after another until a step is chosen. Resolves to null when one is cancelled. */
export async function chooseStep(dialogs: Dialogs, menu: StepMenu | CueStep): Promise<CueStep | null> {
  if (!("options" in menu)) return menu;
  const { title, options, emptyMessage } = menu;
  const choiceId = await dialogs.choose({
    title,
    message: options.length === 0 ? emptyMessage : undefined,
    choices: options.map(({ label, icon }, index) => ({ id: String(index), label, icon })),
  });
  const option = options.find((_, index) => String(index) === choiceId);
  return option ? chooseStep(dialogs, option.result) : null;
}
