import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { PressTarget } from "../../components/PressTarget";
import { GAP, MIN_TARGET_SIZE, usePalette } from "../theme";

const TAB_ICONS = {
  Control: "grid",
  Audio: "mic",
  Output: "radio",
  Cameras: "videocam",
  Slides: "albums",
  Projectors: "tv",
  Settings: "settings",
} as const;

/** Tabs take their labels' widths, so that all seven fit at 320 pt in both languages. */
export function VenueTabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().card;

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof typeof TAB_ICONS;
    const isSelected = index === state.index;
    const color = isSelected ? "accent" : "textMuted";
    return (
      <PressTarget
        key={route.key}
        role="tab"
        label={t(`tabs.${name}`)}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
      >
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} color={color} />
        <AppText
          variant={isRail ? "caption" : "micro"}
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {t(`tabs.${name}`)}
        </AppText>
      </PressTarget>
    );
  });

  if (!isRail) {
    return (
      <View role="tablist" style={[styles.bar, { backgroundColor, paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  }
  return (
    <View
      role="tablist"
      style={{
        backgroundColor,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.rail}>
        {tabs}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  rail: { width: 88, flexGrow: 1, justifyContent: "center" },
  tab: { alignItems: "center", justifyContent: "center", gap: 2 },
  barTab: { flexGrow: 1, minWidth: MIN_TARGET_SIZE - 2, height: 54, paddingTop: GAP.xs },
  railTab: { flexGrow: 1, minHeight: MIN_TARGET_SIZE + GAP.xs, maxHeight: 76 },
});
