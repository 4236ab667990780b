import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { IconWell } from "../../components/IconWell";
import { SectionHeading } from "../../components/SectionHeading";
import type { LiveItem } from "../../protocols/slides/types";
import { useSlideState } from "./hooks";
import { ITEM_ICONS } from "./itemIcons";
import { selectNextItem } from "./state";

export function LiveItemHeading({ item, isCompact }: { item: LiveItem; isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const liveIndex = useSlideState((state) => state.snapshot?.liveIndex ?? null);
  const program = useSlideState((state) => state.snapshot?.program);
  const nextItem = useSlideState(selectNextItem);
  const title = item.title || t("slides.untitled");
  const position =
    liveIndex === null || item.isExcerpt
      ? program
      : t("slides.position", { number: liveIndex + 1, total: item.slides.length });

  if (isCompact) {
    return (
      <View style={[styles.row, styles.compactRow]}>
        <View style={styles.texts}>
          <SectionHeading title={title} />
        </View>
        <AppText variant="caption" color="textMuted" isTabular aria-live="polite">
          {position}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <IconWell name={ITEM_ICONS[item.kind]} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="detail" color="textMuted" isTabular numberOfLines={1} aria-live="polite">
          {nextItem ? `${position} · ${t("slides.upNext", { title: nextItem.title })}` : position}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP.md },
  compactRow: { paddingRight: GAP.xs },
  texts: { flex: 1 },
});
