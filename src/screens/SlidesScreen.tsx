import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { VenueTabLayout } from "./VenueTabLayout";

export function SlidesScreen(): ReactNode {
  const { t } = useTranslation();
  return <VenueTabLayout title={t("tabs.Slides")}>{null}</VenueTabLayout>;
}
