import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";

/** Returns a function that opens a venue's session, and resolves to false when it could not. */
export function useOpenVenue(): (profileId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform, sessions, reportFailure } = useServices();

  return async (profileId) => {
    try {
      if (await platform.localNetworkPermission.request()) {
        await sessions.open(profileId);
        return true;
      }
      navigation.navigate("LocalNetworkPermission");
    } catch {
      reportFailure(t("profiles.openFailed"));
    }
    return false;
  };
}
