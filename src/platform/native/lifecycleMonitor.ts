import { AppState } from "react-native";
import type { LifecycleMonitor } from "../types";

export const lifecycleMonitor: LifecycleMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      listener(state === "active" || state === "background" ? state : "inactive");
    });
    return () => subscription.remove();
  },
};
