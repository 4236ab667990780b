import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { StateMessage } from "../../components/StateMessage";
import { usePermissionRecheck } from "./usePermissionRecheck";

/** Explains a denied local-network permission, and calls `onGranted` once the user has allowed it. */
export function PermissionMessage({ onGranted }: { onGranted(): void }): ReactNode {
  const { t } = useTranslation();
  const { localNetworkPermission } = useServices().platform;
  usePermissionRecheck(onGranted);
  return (
    <StateMessage
      icon="wifi"
      title={t("connection.permissionTitle")}
      message={t("connection.permissionMessage")}
      action={{
        title: t("connection.openSystemSettings"),
        onPress: () => void localNetworkPermission.openSystemSettings(),
      }}
    />
  );
}
