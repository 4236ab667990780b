import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { useOpenProfile } from "../profiles/hooks";
import { useSaveLockPin } from "./hooks";

export function LockSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const profile = useOpenProfile();
  const savePin = useSaveLockPin(profile.id);

  async function confirmAndRemovePin(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("lock.removeTitle"),
      message: t("lock.removeMessage", { name: profile.name }),
      confirmLabel: t("lock.remove"),
      isDestructive: true,
    });
    if (isConfirmed) await savePin(null);
  }

  return (
    <RowGroup
      title={t("profiles.lockSection")}
      footnote={t(profile.password === null ? "lock.noResetNote" : "lock.resetNote")}
    >
      <ListRow
        icon="lock-closed-outline"
        title={t(profile.isLocked ? "lock.changePin" : "lock.setPin")}
        detail={t(profile.isLocked ? "lock.enabled" : "lock.disabled")}
        onPress={() => navigation.navigate("LockPin")}
      />
      {profile.isLocked && (
        <ListRow
          icon="lock-open-outline"
          title={t("lock.removePin")}
          trailing={null}
          onPress={() => void confirmAndRemovePin()}
        />
      )}
    </RowGroup>
  );
}
