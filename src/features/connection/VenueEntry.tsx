import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useServices } from "../../app/providers/servicesContext";
import { ConnectionOverlay } from "./ConnectionOverlay";
import { useConnectionState } from "./hooks";

/** Shows the connection overlay for the venue that is being opened, and enters the venue once connected. */
export function VenueEntry(): ReactNode {
  const navigation = useNavigation();
  const { sessions } = useServices();
  const isConnected = useConnectionState((state) => state.status === "connected");

  useEffect(() => {
    if (isConnected) navigation.navigate("Venue");
  }, [isConnected, navigation]);

  return (
    <ConnectionOverlay
      onCancel={sessions.close}
      onContinue={() => navigation.navigate("Venue")}
      onEditProfile={(profileId) => {
        sessions.close();
        navigation.navigate("ProfileEditor", { profileId });
      }}
    />
  );
}
