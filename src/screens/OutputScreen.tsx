import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { VenueTabLayout } from "./VenueTabLayout";

export function OutputScreen(): ReactNode {
  const { t } = useTranslation();
  return <VenueTabLayout title={t("tabs.Output")}>{null}</VenueTabLayout>;
}
