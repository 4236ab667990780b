import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import { listProfiles } from "../profiles/storage";
import { DEFAULT_SETTINGS, deleteAllData, saveSetting, type Settings } from "./storage";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settings, (settings) => settings[name]);
}

/** The setter applies a value at once, and reverts it with a toast when it cannot be saved. */
export function useSettingState<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { t } = useTranslation();
  const { database, settings, reportFailure } = useServices();
  const currentValue = useSetting(name);

  function setValue(value: Settings[Name]): void {
    settings.setState({ [name]: value });
    saveSetting(database, name, value).catch(() => {
      settings.setState({ [name]: currentValue });
      reportFailure(t("common.saveFailed"));
    });
  }

  return [currentValue, setValue];
}

/** Returns a function that deletes all data, after a confirmation and the PIN of each locked venue. */
export function useDeleteAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, dialogs, lock, sessions, settings, reportFailure } = useServices();

  return async () => {
    const isConfirmed = await dialogs.confirm({
      title: t("settings.deleteAllTitle"),
      message: t("settings.deleteAllMessage"),
      confirmLabel: t("settings.deleteAllConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      for (const profile of await listProfiles(database)) {
        if (!(await lock.requirePin(profile.id))) return;
      }
      await deleteAllData(database);
    } catch {
      return reportFailure(t("settings.deleteAllFailed"));
    }
    navigation.dispatch(StackActions.popTo("Profiles"));
    sessions.close();
    settings.setState(DEFAULT_SETTINGS);
    await sessions.reloadProfiles();
  };
}
