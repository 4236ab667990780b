import { parseName } from "../../shared/validation/name";
import type { FormResult } from "../../shared/validation/result";
import type { CueInput, CueStep } from "./types";

/** `id` identifies the row while steps are reordered. It is not saved. */
export interface StepRow {
  id: string;
  step: CueStep;
}

export type CueFields = Omit<CueInput, "steps"> & { rows: StepRow[] };

export function toCueFields({ name = "", icon = "play", steps = [] }: Partial<CueInput> = {}): CueFields {
  return { name, icon, rows: steps.map((step, index) => ({ id: String(index), step })) };
}

export function parseCueFields(
  { name: nameText, icon, rows }: CueFields,
  siblingNames: readonly string[],
): FormResult<CueFields, CueInput> {
  const name = parseName(nameText, siblingNames);
  const rowsError = rows.length === 0 ? "cues.stepsRequired" : undefined;
  if (name.error || rowsError) return { errors: { name: name.error, rows: rowsError } };
  return { value: { name: name.value, icon, steps: rows.map(({ step }) => step) } };
}
