import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { EditorSheet } from "../../components/form/EditorSheet";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { containsLink } from "./links";

export function PasteLinkForm({ onSubmit }: { onSubmit(text: string): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { text: "" } });
  const submit = form.handleSubmit(({ text }) => {
    if (containsLink(text)) onSubmit(text);
    else form.setError("text", { message: t("sharing.noLinkFound") });
  });

  return (
    <EditorSheet
      title={t("sharing.pasteTitle")}
      saveTitle={t("sharing.next")}
      editor={{ form, submit, close: navigation.goBack, isSaving: false }}
    >
      <FormSection title={t("sharing.pasteLink")} hint={t("sharing.pasteHint")}>
        <TextField
          name="text"
          label={t("sharing.linkLabel")}
          placeholder="boothless://venue/…"
          keyboardType="url"
          autoFocus
        />
      </FormSection>
    </EditorSheet>
  );
}
