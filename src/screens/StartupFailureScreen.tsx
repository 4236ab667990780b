import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../components/StateMessage";
import { NewerDatabaseError } from "../shared/database/migrate";

export function StartupFailureScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  if (error instanceof NewerDatabaseError) {
    return (
      <StateMessage
        icon="arrow-up-circle-outline"
        title={t("startup.databaseNewerTitle")}
        message={t("startup.databaseNewerMessage")}
      />
    );
  }
  return (
    <StateMessage
      icon="server-outline"
      title={t("startup.databaseFailedTitle")}
      message={t("startup.databaseFailedMessage")}
      action={{ title: t("common.retry"), onPress: onRetry }}
    />
  );
}
