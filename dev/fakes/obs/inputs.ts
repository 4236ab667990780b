import { readField, RequestFailure, type Fields, type ModuleContext, type RequestHandler } from "./module";
import type { SceneModule } from "./scenes";

export interface FakeInput {
  inputName: string;
  inputKind: string;
  /** The scene that contains the input. Without one it is global, like OBS's Desktop Audio. */
  sceneName?: string;
}

export const DEFAULT_INPUTS: FakeInput[] = [];

export interface InputModule {
  handlers: Record<string, RequestHandler>;
  hasInput(inputName: string): boolean;
  /** Replaces every input, with the events of a scene collection switch. */
  load(inputs: FakeInput[]): void;
}

export function createInputModule({ emit }: ModuleContext, scenes: SceneModule): InputModule {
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
    emit("InputCreated", { inputName: input.inputName, inputKind: input.inputKind });
  }

  function removeInput(input: FakeInput): void {
    inputs = inputs.filter((other) => other !== input);
    emit("InputRemoved", { inputName: input.inputName });
  }

  return {
    hasInput,
    load(nextInputs) {
      inputs.forEach(removeInput);
      nextInputs.forEach(addInput);
    },
    handlers: {
      GetInputList: () => ({ inputs: inputs.map(({ inputName, inputKind }) => ({ inputName, inputKind })) }),
      CreateInput: (fields) =>
        addInput({
          inputName: readField(fields, "inputName", "string"),
          inputKind: readField(fields, "inputKind", "string"),
          sceneName: readField(fields, "sceneName", "string"),
        }),
      RemoveInput: (fields) => removeInput(readInput(fields)),
      SetInputName(fields) {
        const input = readInput(fields);
        const oldInputName = input.inputName;
        input.inputName = readField(fields, "newInputName", "string");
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
