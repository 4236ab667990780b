import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "../components/ScrollContent";
import { SheetLayout } from "../components/SheetLayout";
import { AboutSettings, PreferenceSettings } from "../features/settings/AppSettings";

export function AppSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("tabs.Settings")}>
      <ScrollContent>
        <PreferenceSettings />
        <AboutSettings />
      </ScrollContent>
    </SheetLayout>
  );
}
