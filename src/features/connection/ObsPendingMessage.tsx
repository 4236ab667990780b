import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LoadingMessage, StateMessage } from "../../components/StateMessage";
import { useConnectionState } from "./hooks";

/** Fills a screen that has no data from OBS yet. Retry is in the connection bar below it. */
export function ObsPendingMessage({ loadingMessage }: { loadingMessage: string }): ReactNode {
  const { t } = useTranslation();
  const failure = useConnectionState((state) => state.failure);
  if (!failure) return <LoadingMessage message={loadingMessage} />;
  return (
    <StateMessage
      icon="desktop-outline"
      title={t("connection.waitingTitle")}
      message={`${t(`connection.help.${failure}`)}\n\n${t("connection.stillAvailable")}`}
    />
  );
}
