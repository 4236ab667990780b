import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { useOpenVenue } from "../connection/useOpenVenue";
import { deleteProfile, duplicateProfile } from "./storage";
import type { Profile } from "./types";

/** Returns a function that shows a venue's menu and carries out the choice. */
export function useProfileMenu(): (profile: Profile) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openVenue = useOpenVenue();
  const { sessions, database, dialogs, lock, reportFailure } = useServices();

  async function authorizeAndDuplicate(profile: Profile): Promise<void> {
    if (await lock.requirePin(profile.id)) await duplicateProfile(database, profile.id);
  }

  async function confirmAndDelete(profile: Profile): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("profiles.deleteTitle", { name: profile.name }),
      message: t("profiles.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed && (await lock.requirePin(profile.id))) await deleteProfile(database, profile.id);
  }

  return async (profile) => {
    const choice = await dialogs.choose({
      title: profile.name,
      choices: [
        { id: "check", label: t("check.title"), icon: "checkmark-done-circle-outline" },
        { id: "edit", label: t("common.edit"), icon: "create-outline" },
        { id: "share", label: t("sharing.shareVenue"), icon: "share-outline" },
        { id: "duplicate", label: t("profiles.duplicate"), icon: "copy-outline" },
        { id: "delete", label: t("common.delete"), icon: "trash-outline", isDestructive: true },
      ],
    });
    if (choice === null) return;
    if (choice === "check") return void (await openVenue(profile.id, "check"));
    if (choice === "edit") return navigation.navigate("ProfileEditor", { profileId: profile.id });
    if (choice === "share") return navigation.navigate("ShareVenue", { profileId: profile.id });
    try {
      await (choice === "duplicate" ? authorizeAndDuplicate(profile) : confirmAndDelete(profile));
      await sessions.reloadProfiles();
    } catch {
      reportFailure(t("common.saveFailed"));
    }
  };
}
