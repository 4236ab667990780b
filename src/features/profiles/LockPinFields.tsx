import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../components/form/TextField";

export function LockPinFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="lockPin"
        label={t("profiles.lockPin")}
        keyboardType="number-pad"
        isSecret
        nextName="lockPinConfirmation"
      />
      <TextField
        name="lockPinConfirmation"
        label={t("profiles.lockPinConfirmation")}
        keyboardType="number-pad"
        isSecret
      />
    </>
  );
}
