import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import type { RootStackParams } from "../../app/navigation/types";
import { useServices } from "../../app/providers/servicesContext";
import { containsLink } from "./links";

/** Opens each link on a sheet above the current route, so that an open venue or editor keeps its state. */
export function IncomingLinkListener({
  navigation,
}: {
  navigation: NavigationContainerRef<RootStackParams>;
}): null {
  const { platform, dialogs, lock } = useServices();

  useEffect(
    () =>
      platform.incomingLinks.subscribe((link) => {
        const currentParams: { link?: string } | undefined = navigation.getCurrentRoute()?.params as object;
        // The development client also starts the app with a URL, and a camera can report one code twice.
        if (!containsLink(link) || link === currentParams?.link) return;
        // The focused route draws dialogs and the PIN prompt, so they would otherwise cover the new sheet.
        dialogs.dismiss();
        lock.store.getState().prompt?.close(false);
        navigation.dispatch(StackActions.push("LinkReview", { link }));
      }),
    [platform, dialogs, lock, navigation],
  );

  return null;
}
