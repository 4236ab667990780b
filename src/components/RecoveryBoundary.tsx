import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StateMessage } from "./StateMessage";

function RecoveryMessage({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="construct-outline"
      title={t("startup.renderFailedTitle")}
      message={t("startup.renderFailedMessage")}
      action={{ title: t("startup.reload"), onPress: () => resetErrorBoundary() }}
    />
  );
}

/** Contains a render error. Connections live outside React, so they are unaffected. */
export function RecoveryBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={RecoveryMessage}>{children}</ErrorBoundary>;
}
