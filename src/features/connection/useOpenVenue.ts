import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";

/**
 * Returns a function that opens a venue's session, and resolves to false when it could not. With the destination
 * "check" it shows the pre-service check instead of entering the venue.
 */
export function useOpenVenue(): (profileId: string, destination?: "venue" | "check") => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform, sessions, reportFailure } = useServices();

  async function openCheck(profileId: string): Promise<void> {
    // The route comes first, because the venue list enters any session that opens while it is focused.
    navigation.navigate("VenueCheck");
    try {
      await sessions.open(profileId);
    } catch (error) {
      navigation.dispatch(StackActions.popToTop());
      throw error;
    }
  }

  return async (profileId, destination = "venue") => {
    try {
      if (await platform.localNetworkPermission.request()) {
        await (destination === "check" ? openCheck(profileId) : sessions.open(profileId));
        return true;
      }
      navigation.navigate("LocalNetworkPermission");
    } catch {
      reportFailure(t("profiles.openFailed"));
    }
    return false;
  };
}
