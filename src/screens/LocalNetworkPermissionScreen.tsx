import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { useServices } from "../app/providers/servicesContext";
import { BackButton, PageLayout } from "../components/PageLayout";
import { StateMessage } from "../components/StateMessage";
import { usePermissionRecheck } from "../features/connection/usePermissionRecheck";

export function LocalNetworkPermissionScreen({
  navigation,
}: RouteProps<"LocalNetworkPermission">): ReactNode {
  const { t } = useTranslation();
  const { localNetworkPermission } = useServices().platform;
  usePermissionRecheck(navigation.goBack);
  return (
    <PageLayout title={t("connection.permissionHeader")} leading={<BackButton />}>
      <StateMessage
        icon="wifi"
        title={t("connection.permissionTitle")}
        message={t("connection.permissionMessage")}
        action={{
          title: t("connection.openSystemSettings"),
          onPress: () => void localNetworkPermission.openSystemSettings(),
        }}
      />
    </PageLayout>
  );
}
