import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LockSettings } from "../features/lock/LockSettings";
import { AboutSettings, PreferenceSettings } from "../features/settings/AppSettings";
import { SettingsColumns } from "../features/settings/SettingsColumns";
import { VenueSettings } from "../features/settings/VenueSettings";
import { VenueTabLayout } from "./VenueTabLayout";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <VenueTabLayout title={t("tabs.Settings")}>
      <SettingsColumns
        first={
          <>
            <VenueSettings />
            <LockSettings />
          </>
        }
        second={
          <>
            <PreferenceSettings />
            <AboutSettings />
          </>
        }
      />
    </VenueTabLayout>
  );
}
