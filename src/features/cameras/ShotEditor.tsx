import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { Button } from "../../components/Button";
import { EditorLoader, EditorSheet } from "../../components/form/EditorSheet";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { useEditorForm } from "../../components/form/useEditorForm";
import { useIsLowLayout } from "../../components/useIsLowLayout";
import { CameraMonitor } from "./CameraMonitor";
import { parseShotLabel } from "./form";
import { useCamera } from "./hooks";
import { findShot } from "./slots";
import type { Camera, ShotKind } from "./types";

interface ShotEditorProps {
  cameraId: string;
  kind: ShotKind;
  slot: number;
}

function ShotForm({ camera, cameraId, kind, slot }: ShotEditorProps & { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { cameras } = useVenueSession();
  const isLow = useIsLowLayout();
  const shot = findShot(camera, kind, slot);
  // The form's own submit renames; storing validates the same field.
  const editor = useEditorForm<{ label: string }, { label: string | null }>({
    initialFields: { label: shot?.label ?? "" },
    parse(fields) {
      const label = parseShotLabel(fields.label);
      return label.error ? { errors: { label: label.error } } : { value: { label: label.value } };
    },
    save: ({ label }) => cameras.renameShot(cameraId, kind, slot, label),
  });

  function confirmPresetReplacement(): Promise<boolean> {
    return dialogs.confirm({
      title: t("cameras.preset.confirmTitle", { slot }),
      message: t("cameras.preset.confirmMessage", { name: camera.name }),
      confirmLabel: t("cameras.preset.confirm"),
    });
  }

  const storeAndClose = editor.form.handleSubmit(async ({ label }) => {
    if (kind === "preset" && !(await confirmPresetReplacement())) return;
    await cameras.storeShot(cameraId, kind, slot, label).then(editor.close, cameras.reportFailure);
  });

  return (
    <EditorSheet
      title={t(`cameras.${kind}.title`, { slot })}
      saveTitle={t(`cameras.${kind}.store`)}
      editor={{ ...editor, submit: () => void storeAndClose() }}
    >
      <TextField
        name="label"
        label={t("common.name")}
        placeholder={t("cameras.labelPlaceholder")}
        autoCapitalize="sentences"
      />
      <FormSection title={camera.name} hint={t(`cameras.${kind}.explanation`)}>
        <CameraMonitor camera={camera} style={isLow && styles.lowMonitor} />
      </FormSection>
      {(kind === "preset" || shot) && (
        <Button
          title={t("cameras.rename")}
          icon="text-outline"
          variant="secondary"
          disabled={editor.isSaving}
          onPress={editor.submit}
        />
      )}
    </EditorSheet>
  );
}

/** Stores the camera's current shot in a slot, or only renames the slot. */
export function ShotEditor(props: ShotEditorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EditorLoader
      title={t(`cameras.${props.kind}.title`, { slot: props.slot })}
      query={useCamera(props.cameraId)}
    >
      {(camera) => <ShotForm {...props} camera={camera} />}
    </EditorLoader>
  );
}

const styles = StyleSheet.create({
  lowMonitor: { width: 240 },
});
