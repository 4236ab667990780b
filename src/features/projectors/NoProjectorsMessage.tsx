import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../../components/StateMessage";

export function NoProjectorsMessage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="tv-outline"
      title={t("projectors.emptyTitle")}
      message={t("projectors.emptyMessage")}
      action={{
        title: t("projectors.addFirst"),
        icon: "add",
        onPress: () => navigation.navigate("ProjectorEditor", {}),
      }}
    />
  );
}
