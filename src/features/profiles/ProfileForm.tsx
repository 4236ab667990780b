import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { AddressFields } from "../../components/form/AddressFields";
import { EditorSheet } from "../../components/form/EditorSheet";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { useEditorForm } from "../../components/form/useEditorForm";
import { DEFAULT_OBS_PORT } from "../../protocols/obs/constants";
import type { ObsHost } from "../discovery/probe";
import { DEFAULT_SLIDE_PORT, parseProfileFields, toProfileFields } from "./form";
import { LockPinFields } from "./LockPinFields";
import { saveProfile } from "./storage";
import type { ProfileInput, ProfileWithSecrets } from "./types";

interface ProfileFormProps {
  title: string;
  /** Undefined for a new venue. */
  profile?: ProfileWithSecrets;
  siblingNames: readonly string[];
  /** The section whose first field gets the focus. */
  section?: "slides";
  /** What a new venue starts with. */
  initialValues?: Partial<ProfileInput>;
  /** Each new object replaces the OBS host and port, and keeps the other fields. */
  discoveredHost?: ObsHost;
  /** Shown above the fields. */
  header?: ReactNode;
}

export function ProfileForm({
  title,
  profile,
  siblingNames,
  section,
  initialValues,
  discoveredHost,
  header,
}: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { sessions, database, lock } = useServices();
  const editor = useEditorForm({
    initialFields: toProfileFields(profile ?? initialValues),
    parse: (fields) => parseProfileFields(fields, siblingNames),
    async save(input) {
      await saveProfile(database, input, profile?.id);
      // Keeps the user in setup when this save adds a PIN.
      if (profile) lock.unlock(profile.id);
      await sessions.reloadProfiles();
    },
  });

  const { setFocus, setValue } = editor.form;
  useEffect(() => {
    if (section === "slides") setFocus("slideHost");
  }, [section, setFocus]);

  useEffect(() => {
    if (!discoveredHost) return;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue("host", discoveredHost.host, options);
    setValue("port", String(discoveredHost.port), options);
  }, [discoveredHost, setValue]);

  return (
    <EditorSheet title={title} editor={editor}>
      {header}
      <TextField
        name="name"
        label={t("common.name")}
        placeholder={t("profiles.namePlaceholder")}
        autoCapitalize="words"
        nextName="host"
      />
      <FormSection title={t("profiles.obsSection")} hint={t("profiles.obsHint")}>
        <AddressFields
          host={{ name: "host", label: t("profiles.host"), placeholder: t("profiles.hostPlaceholder") }}
          port={{ name: "port", label: t("common.port"), placeholder: String(DEFAULT_OBS_PORT) }}
          passwordName="password"
          nextName="password"
        />
        <TextField
          name="password"
          label={t("common.password")}
          placeholder={t(
            discoveredHost?.isPasswordRequired ? "discovery.passwordPlaceholder" : "common.optional",
          )}
          isSecret
          nextName="slideHost"
        />
      </FormSection>
      <FormSection title={t("profiles.slideSection")} hint={t("profiles.slideHint")}>
        <AddressFields
          host={{
            name: "slideHost",
            label: t("profiles.slideHost"),
            placeholder: t("profiles.hostPlaceholder"),
          }}
          port={{
            name: "slidePort",
            label: t("profiles.slidePort"),
            placeholder: String(DEFAULT_SLIDE_PORT),
          }}
          nextName="slideUsername"
        />
        <TextField name="slideUsername" label={t("profiles.slideUsername")} nextName="slidePassword" />
        <TextField name="slidePassword" label={t("profiles.slidePassword")} isSecret nextName="lockPin" />
      </FormSection>
      <FormSection title={t("profiles.lockSection")} hint={t("profiles.lockHint")}>
        <LockPinFields />
      </FormSection>
    </EditorSheet>
  );
}
