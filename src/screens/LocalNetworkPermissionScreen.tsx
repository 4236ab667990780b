import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { BackButton, PageLayout } from "../components/PageLayout";
import { PermissionMessage } from "../features/connection/PermissionMessage";

export function LocalNetworkPermissionScreen({
  navigation,
}: RouteProps<"LocalNetworkPermission">): ReactNode {
  const { t } = useTranslation();
  return (
    <PageLayout title={t("connection.permissionHeader")} leading={<BackButton />}>
      <PermissionMessage onGranted={navigation.goBack} />
    </PageLayout>
  );
}
