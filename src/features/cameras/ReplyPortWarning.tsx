import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Callout } from "../../components/Callout";
import { useCameraState } from "./hooks";

export function ReplyPortWarning(): ReactNode {
  const { t } = useTranslation();
  if (!useCameraState((state) => state.isReplyPortBusy)) return null;
  return (
    <Callout
      tone="warning"
      icon="warning-outline"
      title={t("cameras.portBusyTitle")}
      message={t("cameras.portBusyMessage")}
    />
  );
}
