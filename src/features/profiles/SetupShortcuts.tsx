import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";

/** The alternatives to typing, at the top of a new venue's editor. */
export function SetupShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup footnote={t("discovery.cameraHint")}>
      <ListRow icon="wifi" title={t("discovery.find")} onPress={() => navigation.navigate("Discovery")} />
      <ListRow
        icon="link"
        title={t("sharing.pasteLink")}
        onPress={() => navigation.dispatch(StackActions.replace("LinkReview", {}))}
      />
    </RowGroup>
  );
}
