import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";

export function OutputToolsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="videocam-outline"
        title={t("obsTools.outputs.title")}
        detail={t("obsTools.outputs.detail")}
        onPress={() => navigation.navigate("OutputTools")}
      />
    </RowGroup>
  );
}
