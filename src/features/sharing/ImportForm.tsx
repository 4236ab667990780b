import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { Callout } from "../../components/Callout";
import { EditorSheet } from "../../components/form/EditorSheet";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { useEditorForm } from "../../components/form/useEditorForm";
import { createUniqueName } from "../../shared/validation/name";
import { LockPinFields } from "../profiles/LockPinFields";
import { getProjectorFieldName, parseImportFields, toImportFields } from "./form";
import { importVenue } from "./storage";
import type { SharedVenue } from "./types";
import { VenueSummary } from "./VenueSummary";

interface ImportFormProps {
  venue: SharedVenue;
  siblingNames: readonly string[];
}

export function ImportForm({ venue, siblingNames }: ImportFormProps): ReactNode {
  const { t } = useTranslation();
  const { database, sessions, toasts } = useServices();
  const editor = useEditorForm({
    initialFields: toImportFields(venue, createUniqueName(venue.name, siblingNames)),
    parse: (fields) => parseImportFields(fields, venue, siblingNames),
    async save(input) {
      await importVenue(database, venue, input);
      await sessions.reloadProfiles();
      // Inside an open venue, nothing else shows that the import succeeded.
      if (sessions.store.getState().session) toasts.show(t("sharing.imported"), "healthy");
    },
  });

  const passwordFields = [
    { name: "password", label: t("sharing.obsPassword"), isNeeded: venue.hasPassword },
    { name: "slidePassword", label: t("profiles.slidePassword"), isNeeded: venue.hasSlidePassword },
    ...venue.projectors.map(({ name, hasPassword }, index) => ({
      name: getProjectorFieldName(index),
      label: t("sharing.projectorPassword", { name }),
      isNeeded: hasPassword,
    })),
  ].filter((field) => field.isNeeded);

  return (
    <EditorSheet title={t("sharing.reviewTitle")} saveTitle={t("sharing.add")} editor={editor}>
      <Callout
        tone="neutral"
        icon="link"
        title={t("sharing.venueNoticeTitle")}
        message={t("sharing.venueNoticeMessage")}
      />
      <TextField
        name="name"
        label={t("common.name")}
        autoCapitalize="words"
        nextName={passwordFields[0]?.name}
      />
      {passwordFields.length > 0 && (
        <FormSection title={t("sharing.passwordSection")} hint={t("sharing.passwordHint")}>
          {passwordFields.map(({ name, label }, index) => (
            <TextField
              key={name}
              name={name}
              label={label}
              isSecret
              nextName={passwordFields[index + 1]?.name}
            />
          ))}
        </FormSection>
      )}
      {venue.hasLockPin && (
        <FormSection title={t("profiles.lockSection")} hint={t("sharing.lockHint")}>
          <LockPinFields />
        </FormSection>
      )}
      <VenueSummary venue={venue} />
    </EditorSheet>
  );
}
