import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { CoveredContent } from "../../components/CoveredContent";
import { DialogPanel } from "../../components/DialogPanel";
import { RecoveryBoundary } from "../../components/RecoveryBoundary";
import { ToastBanner } from "../../components/ToastBanner";
import { PinPromptOverlay } from "../../features/lock/PinPromptOverlay";
import { useServices } from "../providers/servicesContext";

/**
 * Wraps every stack route. The focused route draws the PIN prompt, the dialog and the toast, because a native
 * sheet covers anything that is drawn at the root.
 */
export function RouteFrame({
  isFormSheet,
  children,
}: {
  isFormSheet: boolean;
  children: ReactNode;
}): ReactNode {
  const { dialogs, lock, toasts } = useServices();
  const isFocused = useIsFocused();
  const prompt = useStore(lock.store, (state) => (isFocused ? state.prompt : null));
  const dialog = useStore(dialogs.store, (state) => (isFocused ? state.dialog : null));
  const toast = useStore(toasts.store, (state) => (isFocused ? state.toast : null));
  return (
    // An iOS form sheet resizes a scroll view that is its direct child, so this view must not be flattened.
    <View collapsable={false} style={styles.fill}>
      <CoveredContent isCovered={prompt !== null || dialog !== null}>
        <RecoveryBoundary>{children}</RecoveryBoundary>
      </CoveredContent>
      {prompt && <PinPromptOverlay prompt={prompt} isUnderStatusBar={!isFormSheet} />}
      {dialog && <DialogPanel dialog={dialog} />}
      {toast && <ToastBanner toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
