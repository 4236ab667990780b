import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";
import { useServices } from "../../app/providers/servicesContext";

/** Asks before Android's back gesture closes the venue: a sideways swipe near the edge triggers it by accident. */
export function useLeaveConfirmation(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();

  useFocusEffect(
    useCallback(() => {
      async function confirmAndLeave(): Promise<void> {
        const isConfirmed = await dialogs.confirm({
          title: t("connection.leaveTitle"),
          message: t("connection.leaveMessage"),
          confirmLabel: t("connection.leave"),
        });
        if (isConfirmed) navigation.getParent()?.goBack();
      }
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        void confirmAndLeave();
        return true;
      });
      return () => subscription.remove();
    }, [dialogs, navigation, t]),
  );
}
