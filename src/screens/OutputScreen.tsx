import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ComputerStatsCard } from "../features/output/ComputerStatsCard";
import { OutputDashboard } from "../features/output/OutputDashboard";
import { StreamHistoryCard } from "../features/output/StreamHistoryCard";
import { VenueTabLayout } from "./VenueTabLayout";

export function OutputScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <VenueTabLayout title={t("tabs.Output")}>
      <OutputDashboard>
        <ComputerStatsCard />
        <StreamHistoryCard />
      </OutputDashboard>
    </VenueTabLayout>
  );
}
