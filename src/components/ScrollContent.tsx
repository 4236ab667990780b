import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, MAX_CONTENT_WIDTH } from "../app/theme";

/** One centred, scrolling column that stays clear of the keyboard and the home indicator. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom: GAP.xl + bottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", padding: GAP.lg, gap: GAP.xl },
});
