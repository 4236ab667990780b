import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { GAP } from "../../app/theme";
import { useIsWideLayout } from "../../components/useIsWideLayout";
import { ObsPendingMessage } from "../connection/ObsPendingMessage";
import { useOutputState } from "./hooks";
import { OutputCard } from "./OutputCard";
import { OUTPUT_KINDS } from "./types";

/** The Stream and Record cards, side by side where there is room, above `children`. */
export function OutputDashboard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const isLoaded = useOutputState((state) => state.stats !== null);
  if (!isLoaded) return <ObsPendingMessage loadingMessage={t("output.loading")} />;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.cards, isWide && styles.wideCards]}>
        {OUTPUT_KINDS.map((kind) => (
          <View key={kind} style={isWide && styles.column}>
            <OutputCard kind={kind} />
          </View>
        ))}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md, gap: GAP.md },
  cards: { gap: GAP.md },
  wideCards: { flexDirection: "row" },
  column: { flex: 1 },
});
