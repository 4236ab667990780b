import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { FieldErrorText } from "../../components/form/FieldErrorText";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { ScrollContent } from "../../components/ScrollContent";
import { StateMessage } from "../../components/StateMessage";
import { useCredentialCheck } from "./hooks";

interface PinResetFormProps {
  profileId: string;
  onVerified(): void;
  onBack(): void;
}

/** Asks for the venue's OBS password in place of a forgotten PIN. */
export function PinResetForm({ profileId, onVerified, onBack }: PinResetFormProps): ReactNode {
  const { t } = useTranslation();
  const check = useCredentialCheck(profileId, "password");
  const form = useForm({ defaultValues: { password: "" } });
  const { isDirty, isSubmitting } = form.formState;
  const submit = form.handleSubmit(async ({ password }) => {
    if (await check.verify(password)) onVerified();
  });

  if (check.hasPassword === false) {
    return (
      <StateMessage
        icon="key-outline"
        title={t("lock.noResetTitle")}
        message={t("lock.noResetMessage")}
        action={{ title: t("common.back"), variant: "secondary", onPress: onBack }}
      />
    );
  }
  return (
    <ScrollContent>
      <FormProvider {...form}>
        <FormSection title={t("lock.resetTitle")} hint={`${t("lock.resetHint")} ${t("profiles.obsHint")}`}>
          <TextField name="password" label={t("lock.obsPassword")} isSecret autoFocus />
          <FieldErrorText message={check.errorMessage} />
          <ButtonRow>
            <Button title={t("common.back")} variant="secondary" onPress={onBack} />
            <Button
              title={t("lock.continue")}
              disabled={!isDirty || isSubmitting || check.isLockedOut}
              onPress={() => void submit()}
            />
          </ButtonRow>
        </FormSection>
      </FormProvider>
    </ScrollContent>
  );
}
