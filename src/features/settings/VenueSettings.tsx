import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { formatAddress } from "../../shared/validation/address";
import { useOpenProfile } from "../profiles/hooks";

export function VenueSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useOpenProfile();
  const { id: profileId, slideHost, slidePort } = profile;
  const hasSlideServer = slideHost !== null && slidePort !== null;
  return (
    <RowGroup title={t("settings.venueSection")}>
      <ListRow
        icon="business-outline"
        title={t("settings.profile")}
        detail={formatAddress(profile)}
        onPress={() => navigation.navigate("ProfileEditor", { profileId })}
      />
      <ListRow
        icon="videocam-outline"
        title={t("tabs.Cameras")}
        detail={t("settings.camerasDetail")}
        onPress={() => navigation.navigate("CameraList")}
      />
      <ListRow
        icon="tv-outline"
        title={t("tabs.Projectors")}
        detail={t("settings.projectorsDetail")}
        onPress={() => navigation.navigate("ProjectorList")}
      />
      <ListRow
        icon="albums-outline"
        title={t("tabs.Slides")}
        detail={hasSlideServer ? formatAddress({ host: slideHost, port: slidePort }) : t("settings.notSetUp")}
        onPress={() => navigation.navigate("ProfileEditor", { profileId, section: "slides" })}
      />
      <ListRow
        icon="mic-outline"
        title={t("settings.audioVisibility")}
        detail={t("settings.audioVisibilityDetail")}
        onPress={() => navigation.navigate("AudioVisibility")}
      />
      <ListRow
        icon="grid-outline"
        title={t("settings.sceneVisibility")}
        detail={t("settings.sceneVisibilityDetail")}
        onPress={() => navigation.navigate("SceneVisibility")}
      />
      <ListRow
        icon="flash-outline"
        title={t("settings.cues")}
        detail={t("settings.cuesDetail")}
        onPress={() => navigation.navigate("CueList")}
      />
      <ListRow
        icon="share-outline"
        title={t("sharing.shareVenue")}
        detail={t("settings.shareDetail")}
        onPress={() => navigation.navigate("ShareVenue", { profileId })}
      />
    </RowGroup>
  );
}
