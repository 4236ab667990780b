import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../../components/StateMessage";

export function NoCamerasMessage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="videocam-outline"
      title={t("cameras.emptyTitle")}
      message={t("cameras.emptyMessage")}
      action={{
        title: t("cameras.add"),
        icon: "add",
        onPress: () => navigation.navigate("CameraEditor", {}),
      }}
    />
  );
}
