import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { RouteProps } from "../app/navigation/types";
import { useServices } from "../app/providers/servicesContext";
import { SessionBoundary } from "../app/providers/sessionContext";
import { CoveredContent } from "../components/CoveredContent";
import { IconButton } from "../components/IconButton";
import { PageLayout } from "../components/PageLayout";
import { QueryContent } from "../components/QueryContent";
import { VenueEntry } from "../features/connection/VenueEntry";
import { WifiBanner } from "../features/connection/WifiBanner";
import { useProfiles } from "../features/profiles/hooks";
import { ProfileList } from "../features/profiles/ProfileList";

export function ProfilesScreen({ navigation }: RouteProps<"Profiles">): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const hasSession = useStore(useServices().sessions.store, (state) => state.session !== null);
  const isConnecting = useIsFocused() && hasSession;

  return (
    <>
      <CoveredContent isCovered={isConnecting}>
        <PageLayout
          title={t("profiles.title")}
          trailing={
            <IconButton
              icon="settings-outline"
              label={t("tabs.Settings")}
              onPress={() => navigation.navigate("AppSettings")}
            />
          }
        >
          <WifiBanner />
          <QueryContent query={profiles}>{(data) => <ProfileList profiles={data} />}</QueryContent>
        </PageLayout>
      </CoveredContent>
      {isConnecting && (
        <SessionBoundary>
          <VenueEntry />
        </SessionBoundary>
      )}
    </>
  );
}
