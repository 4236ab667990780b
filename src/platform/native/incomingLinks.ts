import { Linking } from "react-native";
import type { IncomingLinks } from "../types";

export function createIncomingLinks(): IncomingLinks {
  // getInitialURL returns the launch URL on every call, for as long as the app runs.
  let isLaunchUrlDelivered = false;

  return {
    subscribe(listener) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
      void Linking.getInitialURL().then((url) => {
        if (!url || !isSubscribed || isLaunchUrlDelivered) return;
        isLaunchUrlDelivered = true;
        listener(url);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
