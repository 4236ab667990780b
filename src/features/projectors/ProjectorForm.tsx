import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { Button } from "../../components/Button";
import { Callout } from "../../components/Callout";
import { AddressFields } from "../../components/form/AddressFields";
import { EditorSheet } from "../../components/form/EditorSheet";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { useEditorForm } from "../../components/form/useEditorForm";
import { DEFAULT_PJLINK_PORT } from "../../protocols/pjlink/messages";
import { parseProjectorFields, toProjectorFields } from "./form";
import { deleteProjector, saveProjector } from "./storage";
import type { Projector, ProjectorWithPassword } from "./types";

interface ProjectorFormProps {
  title: string;
  /** Undefined for a new projector. */
  projector?: ProjectorWithPassword;
  siblings: readonly Projector[];
}

export function ProjectorForm({ title, projector, siblings }: ProjectorFormProps): ReactNode {
  const { t } = useTranslation();
  const { database, dialogs, reportFailure } = useServices();
  const { profileId, projectors } = useVenueSession();
  const editor = useEditorForm({
    initialFields: toProjectorFields(projector),
    parse: (fields) => parseProjectorFields(fields, siblings),
    async save(input) {
      await saveProjector(database, profileId, input, projector?.id);
      await projectors.reloadProjectors();
    },
  });

  async function confirmAndDelete({ id, name }: Projector): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("projectors.deleteTitle", { name }),
      message: t("projectors.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteProjector(database, profileId, id);
      await projectors.reloadProjectors();
      editor.close();
    } catch {
      reportFailure(t("common.saveFailed"));
    }
  }

  return (
    <EditorSheet title={title} editor={editor}>
      <TextField
        name="name"
        label={t("common.name")}
        placeholder={t("projectors.namePlaceholder")}
        autoCapitalize="sentences"
        nextName="host"
      />
      <FormSection title={t("projectors.connectionSection")} hint={t("projectors.connectionHint")}>
        <AddressFields
          host={{ name: "host", label: t("projectors.host"), placeholder: t("projectors.hostPlaceholder") }}
          port={{ name: "port", label: t("common.port"), placeholder: String(DEFAULT_PJLINK_PORT) }}
          nextName="password"
        />
        <TextField name="password" label={t("common.password")} placeholder={t("common.optional")} isSecret />
      </FormSection>
      <Callout
        tone="neutral"
        icon="moon-outline"
        title={t("projectors.standbyTitle")}
        message={t("projectors.standbyHint")}
      />
      {projector && (
        <Button
          variant="danger"
          icon="trash-outline"
          title={t("projectors.delete")}
          disabled={editor.isSaving}
          onPress={() => void confirmAndDelete(projector)}
        />
      )}
    </EditorSheet>
  );
}
