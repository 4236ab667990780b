import { useState, type ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useVenueSession } from "../../app/providers/sessionContext";
import { Button } from "../../components/Button";
import { EditorSheet } from "../../components/form/EditorSheet";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { useEditorForm } from "../../components/form/useEditorForm";
import { ToggleRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { SegmentedChoice } from "../../components/SegmentedChoice";
import { ConnectionFields } from "./ConnectionFields";
import { parseCameraFields, toCameraFields } from "./form";
import { useCameraDeletion } from "./hooks";
import { SourceField } from "./SourceField";
import type { Camera } from "./types";

const INVERSION_FIELDS = ["isPanInverted", "isTiltInverted"] as const;

interface CameraFormProps {
  title: string;
  cameras: Camera[];
  /** Undefined for a new camera. */
  cameraId?: string;
}

export function CameraForm({ title, cameras, cameraId }: CameraFormProps): ReactNode {
  const { t } = useTranslation();
  const { saveCamera, selectCamera } = useVenueSession().cameras;
  const confirmAndDelete = useCameraDeletion();
  // Kept from the first render, so that the sheet does not change while it closes after a delete.
  const [camera] = useState(() => cameras.find(({ id }) => id === cameraId));
  const siblingNames = cameras.filter(({ id }) => id !== cameraId).map(({ name }) => name);
  const editor = useEditorForm({
    initialFields: toCameraFields(camera),
    parse: (fields) => parseCameraFields(fields, siblingNames),
    save: async (input) => selectCamera(await saveCamera(input, cameraId)),
  });

  return (
    <EditorSheet title={title} editor={editor}>
      <TextField
        name="name"
        label={t("common.name")}
        placeholder={t("cameras.namePlaceholder")}
        autoCapitalize="sentences"
        nextName="host"
      />
      <ConnectionFields isNewCamera={!camera} />
      <SourceField />
      <FormSection title={t("cameras.numberingSection")} hint={t("cameras.numberingHint")}>
        <Controller
          name="firstPresetNumber"
          render={({ field }) => (
            <SegmentedChoice
              label={t("cameras.numberingSection")}
              options={[
                { value: 0, title: t("cameras.numberingFromZero") },
                { value: 1, title: t("cameras.numberingFromOne") },
              ]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FormSection>
      <FormSection title={t("cameras.mountingSection")} hint={t("cameras.mountingHint")}>
        <RowGroup>
          {INVERSION_FIELDS.map((name) => (
            <Controller
              key={name}
              name={name}
              render={({ field }) => (
                <ToggleRow
                  role="switch"
                  title={t(`cameras.${name}`)}
                  isChecked={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          ))}
        </RowGroup>
      </FormSection>
      {camera && (
        <Button
          title={t("cameras.delete")}
          icon="trash-outline"
          variant="danger"
          onPress={() => void confirmAndDelete(camera).then((isDeleted) => isDeleted && editor.close())}
        />
      )}
    </EditorSheet>
  );
}
