import { createAudioHandlers, emitAudioState, type FakeAudio } from "./audio";
import { createFilterHandlers, emitFilterRemovals, type FakeFilter } from "./filters";
import { createMediaHandlers, type FakeMedia } from "./media";
import { readSineSignal, startMeters, type Signal } from "./meters";
import { readField, RequestFailure, type Fields, type ModuleContext, type RequestHandler } from "./module";
import type { SceneModule } from "./scenes";

export interface FakeInput extends FakeAudio, FakeMedia {
  inputName: string;
  inputKind: string;
  /** The scene that contains the input. Without one it is global, like OBS's Desktop Audio. */
  sceneName?: string;
  filters?: FakeFilter[];
  /** Without one the input is silent. */
  signal?: Signal;
}

export const DEFAULT_INPUTS: FakeInput[] = [];

export interface InputModule {
  handlers: Record<string, RequestHandler>;
  hasInput(inputName: string): boolean;
  /** Like `CreateInput`, and also for a global input or one with an initial state. */
  addInput(input: FakeInput): void;
  setSignal(inputName: string, signal: Signal): void;
  /** Replaces every input, with the events of a scene collection switch. */
  load(inputs: FakeInput[]): void;
}

export function createInputModule(context: ModuleContext, scenes: SceneModule): InputModule {
  const { emit } = context;
  let inputs: FakeInput[] = [];

  function hasInput(name: string): boolean {
    return inputs.some(({ inputName }) => inputName === name);
  }

  function readInput(fields: Fields, fieldName = "inputName"): FakeInput {
    const name = readField(fields, fieldName, "string");
    const input = inputs.find(({ inputName }) => inputName === name);
    if (!input) throw new RequestFailure(600);
    return input;
  }

  function isOnProgram({ sceneName }: Pick<FakeInput, "sceneName">): boolean {
    return sceneName === undefined || sceneName === scenes.getProgramScene();
  }

  function addInput(input: FakeInput): void {
    if (hasInput(input.inputName)) throw new RequestFailure(601);
    inputs.push({ ...input });
    emitAudioState(context, input);
    emit("InputCreated", { inputName: input.inputName, inputKind: input.inputKind });
  }

  function removeInput(input: FakeInput): void {
    inputs = inputs.filter((other) => other !== input);
    emitFilterRemovals(context, input);
    emit("InputRemoved", { inputName: input.inputName });
  }

  startMeters(context, () => inputs.filter(isOnProgram));

  return {
    hasInput,
    addInput,
    setSignal(inputName, signal) {
      readInput({ inputName }).signal = signal;
    },
    load(nextInputs) {
      inputs.forEach(removeInput);
      nextInputs.forEach(addInput);
    },
    handlers: {
      ...createAudioHandlers(context, readInput),
      ...createFilterHandlers(context, (fields) => readInput(fields, "sourceName")),
      ...createMediaHandlers(context, readInput),
      GetInputList: () => ({ inputs: inputs.map(({ inputName, inputKind }) => ({ inputName, inputKind })) }),
      CreateInput: (fields) =>
        addInput({
          inputName: readField(fields, "inputName", "string"),
          inputKind: readField(fields, "inputKind", "string"),
          sceneName: readField(fields, "sceneName", "string"),
          signal: readSineSignal(fields.inputSettings),
        }),
      RemoveInput: (fields) => removeInput(readInput(fields)),
      SetInputName(fields) {
        const input = readInput(fields);
        const oldInputName = input.inputName;
        const newInputName = readField(fields, "newInputName", "string");
        if (hasInput(newInputName)) throw new RequestFailure(601);
        input.inputName = newInputName;
        emit("InputNameChanged", { oldInputName, inputName: input.inputName });
      },
      GetSourceActive(fields) {
        const sourceName = readField(fields, "sourceName", "string");
        const isActive = isOnProgram(
          scenes.hasScene(sourceName) ? { sceneName: sourceName } : readInput(fields, "sourceName"),
        );
        return { videoActive: isActive, videoShowing: isActive };
      },
    },
  };
}
