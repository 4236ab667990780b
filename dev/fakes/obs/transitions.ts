import { readField, RequestFailure, type ModuleContext, type RequestHandler } from "./module";

const CUT = { transitionName: "Cut", transitionKind: "cut_transition", transitionFixed: true };
const FADE = { transitionName: "Fade", transitionKind: "fade_transition", transitionFixed: false };
const MIN_DURATION_MS = 50;
const MAX_DURATION_MS = 20_000;

export interface TransitionModule {
  handlers: Record<string, RequestHandler>;
  getCurrentTransition(): { transitionName: string; durationMs: number };
  addTransition(transitionName: string): void;
}

export function createTransitionModule({ emit }: ModuleContext): TransitionModule {
  const transitions = [CUT, FADE];
  let current = FADE;
  let durationMs = 300;

  return {
    getCurrentTransition: () => ({
      transitionName: current.transitionName,
      durationMs: current.transitionFixed ? 0 : durationMs,
    }),
    addTransition: (transitionName) => void transitions.push({ ...FADE, transitionName }),
    handlers: {
      GetSceneTransitionList: () => ({ transitions, currentSceneTransitionName: current.transitionName }),
      GetCurrentSceneTransition: () => ({
        ...current,
        transitionDuration: current.transitionFixed ? null : durationMs,
      }),
      SetCurrentSceneTransition(fields) {
        const transitionName = readField(fields, "transitionName", "string");
        const transition = transitions.find((candidate) => candidate.transitionName === transitionName);
        if (!transition) throw new RequestFailure(600);
        current = transition;
        emit("CurrentSceneTransitionChanged", { transitionName });
      },
      SetCurrentSceneTransitionDuration(fields) {
        const transitionDuration = readField(fields, "transitionDuration", "number");
        if (transitionDuration < MIN_DURATION_MS || transitionDuration > MAX_DURATION_MS)
          throw new RequestFailure(402);
        durationMs = transitionDuration;
        emit("CurrentSceneTransitionDurationChanged", { transitionDuration });
      },
    },
  };
}
