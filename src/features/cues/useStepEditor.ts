import { useEffect, useState } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { moveItem } from "../../shared/moveItem";
import { describeStep } from "./descriptions";
import type { CueFields, StepRow } from "./form";
import { applyRename, subscribeToRenames } from "./renames";
import { chooseStep, createAddStepMenu, createTypeMenu } from "./stepMenus";
import { isValueStep, type ValueStep } from "./stepValues";
import { findMissingTarget, type CueTargets } from "./targets";
import type { CueInput, CueStep } from "./types";

export interface StepEditor {
  rows: StepRow[];
  errorMessage: string | undefined;
  /** The row whose volume or duration is being set. It may be a new one. */
  valueRow: { id: string; step: ValueStep } | null;
  setRows(rows: StepRow[]): void;
  /** Replaces the row with the same id, or appends it. */
  saveRow(row: StepRow): void;
  closeValuePanel(): void;
  addStep(): Promise<void>;
  showRowMenu(row: StepRow): Promise<void>;
}

/** Edits the `rows` field of a cue's form. */
export function useStepEditor(
  form: UseFormReturn<CueFields, unknown, CueInput>,
  targets: CueTargets,
): StepEditor {
  const { t } = useTranslation();
  const { dialogs, platform } = useServices();
  const { obs } = useVenueSession();
  const { field, fieldState } = useController({ control: form.control, name: "rows" });
  const { value: rows, onChange: setRows } = field;
  const [valueRow, setValueRow] = useState<StepEditor["valueRow"]>(null);

  // Saving must not bring back a name that OBS changed while the editor was open.
  useEffect(
    () =>
      subscribeToRenames(obs, (rename) =>
        form.setValue(
          "rows",
          form.getValues("rows").map(({ id, step }) => ({ id, step: applyRename(step, rename) })),
        ),
      ),
    [obs, form],
  );

  function saveRow(row: StepRow): void {
    const currentRows = form.getValues("rows");
    const isNew = !currentRows.some(({ id }) => id === row.id);
    setRows(isNew ? [...currentRows, row] : currentRows.map((other) => (other.id === row.id ? row : other)));
    setValueRow(null);
  }

  function completeStep(id: string, step: CueStep | null): void {
    if (!step) return;
    if (isValueStep(step)) setValueRow({ id, step });
    else saveRow({ id, step });
  }

  async function changeStep({ id, step }: StepRow): Promise<void> {
    const isTargetKept = isValueStep(step) && !findMissingTarget(step, targets);
    completeStep(id, isTargetKept ? step : await chooseStep(dialogs, createTypeMenu(t, step.type, targets)));
  }

  async function showRowMenu(row: StepRow): Promise<void> {
    const index = rows.findIndex(({ id }) => id === row.id);
    const choices = [
      { id: "change", label: t("cues.changeStep"), icon: "create-outline" },
      { id: "moveUp", label: t("common.reorder.moveUp"), icon: "arrow-up" },
      { id: "moveDown", label: t("common.reorder.moveDown"), icon: "arrow-down" },
      { id: "remove", label: t("cues.removeStep"), icon: "trash-outline", isDestructive: true },
    ] as const;
    const action = await dialogs.choose({
      title: describeStep(t, row.step, targets),
      choices: choices.filter(
        ({ id }) => (id !== "moveUp" || index > 0) && (id !== "moveDown" || index < rows.length - 1),
      ),
    });
    const currentRows = form.getValues("rows");
    if (action === "change") await changeStep(currentRows[index] ?? row);
    if (action === "moveUp") setRows(moveItem(currentRows, index, index - 1));
    if (action === "moveDown") setRows(moveItem(currentRows, index, index + 1));
    if (action === "remove") setRows(currentRows.filter(({ id }) => id !== row.id));
  }

  return {
    rows,
    errorMessage: fieldState.error?.message,
    valueRow,
    setRows,
    saveRow,
    closeValuePanel: () => setValueRow(null),
    addStep: async () =>
      completeStep(platform.crypto.createUuid(), await chooseStep(dialogs, createAddStepMenu(t, targets))),
    showRowMenu,
  };
}
