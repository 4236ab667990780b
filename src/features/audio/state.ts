import type { AudioInput, InputFilter } from "../../protocols/obs/audio";
import { selectIsVisible, type VisibilityState } from "../../shared/visibility/control";

export interface AudioState extends VisibilityState {
  /** What OBS has confirmed, in alphabetical order like OBS's own mixer. Null until the first read. */
  inputs: ReadonlyMap<string, AudioInput> | null;
  /** False from a drop or a failed read until the next read. */
  isCurrent: boolean;
  /** Values that the user has chosen and OBS has not confirmed yet, by `getControlId`. */
  pending: ReadonlyMap<string, boolean | number>;
}

export const INITIAL_AUDIO_STATE: AudioState = {
  inputs: null,
  isCurrent: false,
  pending: new Map(),
  hiddenNames: null,
};

const NO_FILTERS: readonly InputFilter[] = [];
const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function getControlId(kind: "mute" | "volume" | "filter", inputName: string, filterName = ""): string {
  return JSON.stringify([kind, inputName, filterName]);
}

function listInputs(state: AudioState): AudioInput[] {
  return [...(state.inputs?.values() ?? [])];
}

export function applyInputList(state: AudioState, inputs: readonly AudioInput[]): AudioState {
  const sortedInputs = [...inputs].sort((first, second) => nameCollator.compare(first.name, second.name));
  return { ...state, inputs: new Map(sortedInputs.map((input) => [input.name, input])) };
}

/** Ignores an unknown `inputName`: OBS also reports mute and volume for inputs without audio. */
export function applyInputChange(
  state: AudioState,
  inputName: string,
  change: Partial<AudioInput>,
): AudioState {
  const input = state.inputs?.get(inputName);
  if (!input) return state;
  return { ...state, inputs: new Map(state.inputs).set(inputName, { ...input, ...change }) };
}

export function applyInputRemoval(state: AudioState, inputName: string): AudioState {
  if (!state.inputs?.has(inputName)) return state;
  return applyInputList(
    state,
    listInputs(state).filter(({ name }) => name !== inputName),
  );
}

export function applyInputRename(state: AudioState, oldName: string, newName: string): AudioState {
  if (!state.inputs?.has(oldName)) return state;
  return applyInputList(state, listInputs(applyInputChange(state, oldName, { name: newName })));
}

export function applyPending(
  state: AudioState,
  controlId: string,
  value: boolean | number | null,
): AudioState {
  const pending = new Map(state.pending);
  if (value === null) pending.delete(controlId);
  else pending.set(controlId, value);
  return { ...state, pending };
}

function selectPending<Value extends boolean | number>(
  state: AudioState,
  controlId: string,
): Value | undefined {
  return state.pending.get(controlId) as Value | undefined;
}

/** False while there is nothing to show. OBS reports every input as removed when it quits. */
export function selectIsLoaded({ inputs, hiddenNames, isCurrent }: AudioState): boolean {
  return inputs !== null && hiddenNames !== null && (isCurrent || inputs.size > 0);
}

/** Every audio input, hidden or not. Returns a new array: in a component, wrap it in `useShallow`. */
export function selectInputNames(state: AudioState): string[] {
  return [...(state.inputs?.keys() ?? [])];
}

/** The inputs of the mixer, as OBS has confirmed them. Returns a new array. */
export function selectVisibleInputs(state: AudioState): AudioInput[] {
  return listInputs(state).filter(({ name }) => selectIsVisible(state, name));
}

export function selectVisibleInputNames(state: AudioState): string[] {
  return selectVisibleInputs(state).map(({ name }) => name);
}

export function selectIsMuted(state: AudioState, inputName: string): boolean {
  const pendingValue = selectPending<boolean>(state, getControlId("mute", inputName));
  return pendingValue ?? state.inputs?.get(inputName)?.isMuted ?? false;
}

export function selectVolumeDb(state: AudioState, inputName: string): number {
  const pendingValue = selectPending<number>(state, getControlId("volume", inputName));
  return pendingValue ?? state.inputs?.get(inputName)?.volumeDb ?? 0;
}

export function selectFilters(state: AudioState, inputName: string): readonly InputFilter[] {
  return state.inputs?.get(inputName)?.filters ?? NO_FILTERS;
}

export function selectIsFilterEnabled(state: AudioState, inputName: string, filterName: string): boolean {
  const pendingValue = selectPending<boolean>(state, getControlId("filter", inputName, filterName));
  return (
    pendingValue ??
    selectFilters(state, inputName).some(({ name, isEnabled }) => name === filterName && isEnabled)
  );
}
