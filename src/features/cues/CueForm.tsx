import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP } from "../../app/theme";
import { Button } from "../../components/Button";
import { Callout } from "../../components/Callout";
import { CoveredContent } from "../../components/CoveredContent";
import { EditorFrame } from "../../components/form/EditorSheet";
import { FieldErrorText } from "../../components/form/FieldErrorText";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { useEditorForm } from "../../components/form/useEditorForm";
import { ReorderableList } from "../../components/ReorderableList";
import { CueIconField } from "./CueIconField";
import { describeMissingTarget, describeStep } from "./descriptions";
import { parseCueFields, toCueFields } from "./form";
import { useCueTargets } from "./hooks";
import { getStepIconName } from "./icons";
import { StepValuePanel } from "./StepValuePanel";
import type { Cue } from "./types";
import { useStepEditor } from "./useStepEditor";
import { MAX_STEP_COUNT } from "./validation";

interface CueFormProps {
  title: string;
  /** Undefined for a new cue. */
  cue?: Cue;
  siblingNames: readonly string[];
}

export function CueForm({ title, cue, siblingNames }: CueFormProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs, reportFailure } = useServices();
  const { cues } = useVenueSession();
  const targets = useCueTargets();
  const editor = useEditorForm({
    initialFields: toCueFields(cue),
    parse: (fields) => parseCueFields(fields, siblingNames),
    save: (input) => cues.saveCue(input, cue?.id),
  });
  const stepEditor = useStepEditor(editor.form, targets);
  const { rows, valueRow } = stepEditor;

  async function confirmAndDelete({ id, name }: Cue): Promise<void> {
    const question = { title: t("cues.deleteTitle", { name }), message: t("cues.deleteMessage") };
    if (!(await dialogs.confirm({ ...question, confirmLabel: t("common.delete"), isDestructive: true })))
      return;
    await cues.deleteCue(id).then(editor.close, () => reportFailure(t("common.saveFailed")));
  }

  const header = (
    <View style={styles.header}>
      <TextField
        name="name"
        label={t("common.name")}
        placeholder={t("cues.namePlaceholder")}
        autoCapitalize="sentences"
      />
      <CueIconField />
      <FormSection title={t("cues.stepsSection")} hint={t("cues.stepsHint")}>
        <FieldErrorText message={stepEditor.errorMessage} />
      </FormSection>
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {rows.length < MAX_STEP_COUNT ? (
        <Button
          variant="secondary"
          icon="add"
          title={t("cues.addStep")}
          onPress={() => void stepEditor.addStep()}
        />
      ) : (
        <Callout tone="neutral" title={t("cues.stepLimit", { limit: MAX_STEP_COUNT })} />
      )}
      {cue && (
        <Button
          variant="danger"
          icon="trash-outline"
          title={t("cues.delete")}
          disabled={editor.isSaving}
          onPress={() => void confirmAndDelete(cue)}
        />
      )}
    </View>
  );

  return (
    <>
      <CoveredContent isCovered={valueRow !== null}>
        <EditorFrame title={title} editor={editor}>
          <ReorderableList
            items={rows}
            describeItem={({ step }) => ({
              icon: getStepIconName(step),
              title: describeStep(t, step, targets),
              warning: describeMissingTarget(t, step, targets),
            })}
            onPressItem={(row) => void stepEditor.showRowMenu(row)}
            onReorder={stepEditor.setRows}
            header={header}
            footer={footer}
          />
        </EditorFrame>
      </CoveredContent>
      {valueRow && (
        <StepValuePanel
          initialStep={valueRow.step}
          onConfirm={(step) => stepEditor.saveRow({ id: valueRow.id, step })}
          onCancel={stepEditor.closeValuePanel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP.lg, paddingBottom: GAP.md },
  footer: { gap: GAP.xl },
});
