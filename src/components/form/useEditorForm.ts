import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import type { FormResult } from "../../shared/validation/result";

interface EditorFormOptions<Fields extends FieldValues, Value> {
  initialFields: Fields;
  parse(fields: Fields): FormResult<Fields, Value>;
  /** The sheet closes when this resolves. When it rejects, a toast is shown and the fields are kept. */
  save(value: Value): Promise<unknown>;
}

export interface EditorForm<Fields extends FieldValues, Value = unknown> {
  form: UseFormReturn<Fields, unknown, Value>;
  submit(): void;
  /** Closes the sheet without asking about unsaved changes, for example after deleting what it edits. */
  close(): void;
  isSaving: boolean;
}

/** Validation, saving, and the question before unsaved changes are discarded. */
export function useEditorForm<Fields extends FieldValues, Value>({
  initialFields,
  parse,
  save,
}: EditorFormOptions<Fields, Value>): EditorForm<Fields, Value> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs, reportFailure } = useServices();
  const [isClosing, setIsClosing] = useState(false);

  const form = useForm<Fields, unknown, Value>({
    defaultValues: initialFields as DefaultValues<Fields>,
    resolver(fields) {
      const result = parse(fields);
      if (!result.errors) return { values: result.value as Value, errors: {} };
      const entries = Object.entries(result.errors).flatMap(([name, key]) =>
        key ? [[name, { type: "validate", message: t(key) }]] : [],
      );
      return { values: {}, errors: Object.fromEntries(entries) as FieldErrors<Fields> };
    },
  });
  const { isDirty, isSubmitting } = form.formState;

  usePreventRemove(isDirty && !isClosing, async ({ data }) => {
    const isConfirmed = await dialogs.confirm({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Closing waits for a render, so that the removal guard above is already off.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  const isSaving = isSubmitting || isClosing;
  const saveAndClose = form.handleSubmit(async (value) => {
    try {
      await save(value);
      setIsClosing(true);
    } catch {
      reportFailure(t("common.saveFailed"));
    }
  });

  return {
    form,
    isSaving,
    submit() {
      if (!isSaving) void saveAndClose();
    },
    close: () => setIsClosing(true),
  };
}
