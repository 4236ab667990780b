import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { ScrollContent } from "../../components/ScrollContent";
import { DEFAULT_PJLINK_PORT } from "../../protocols/pjlink/messages";
import { formatAddress } from "../../shared/validation/address";
import type { Projector } from "./types";

export function ProjectorSetupList({ projectors }: { projectors: Projector[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function describeConnection(projector: Projector): string {
    const address = formatAddress(projector, DEFAULT_PJLINK_PORT);
    return projector.hasPassword ? t("projectors.addressWithPassword", { address }) : address;
  }

  return (
    <ScrollContent>
      <RowGroup footnote={t("projectors.standbyHint")}>
        {projectors.map((projector) => (
          <ListRow
            key={projector.id}
            icon="tv-outline"
            title={projector.name}
            detail={describeConnection(projector)}
            onPress={() => navigation.navigate("ProjectorEditor", { projectorId: projector.id })}
          />
        ))}
      </RowGroup>
      <Button
        icon="add"
        title={t("projectors.add")}
        onPress={() => navigation.navigate("ProjectorEditor", {})}
      />
    </ScrollContent>
  );
}
