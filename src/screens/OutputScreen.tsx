import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../components/IconButton";
import { OutputToolsRow } from "../features/obsTools/OutputToolsRow";
import { ComputerStatsCard } from "../features/output/ComputerStatsCard";
import { OutputDashboard } from "../features/output/OutputDashboard";
import { StreamHistoryCard } from "../features/output/StreamHistoryCard";
import { VenueTabLayout } from "./VenueTabLayout";

export function OutputScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <VenueTabLayout
      title={t("tabs.Output")}
      headerAction={
        <IconButton
          icon="checkmark-done-circle-outline"
          label={t("check.title")}
          onPress={() => navigation.navigate("VenueCheck")}
        />
      }
    >
      <OutputDashboard>
        <ComputerStatsCard />
        <OutputToolsRow />
        <StreamHistoryCard />
      </OutputDashboard>
    </VenueTabLayout>
  );
}
