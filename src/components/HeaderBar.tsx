import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, MIN_TARGET_SIZE, usePalette } from "../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "./AppText";
import { PressTarget } from "./PressTarget";

export interface HeaderBarProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** False inside an iOS sheet, which starts below the status bar. */
  isUnderStatusBar?: boolean;
}

/** Drawn by the app rather than natively, so that dialogs cover it and Android sheets have one too. */
export function HeaderBar({
  title,
  subtitle,
  leading,
  trailing,
  isUnderStatusBar = true,
}: HeaderBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: usePalette().card, paddingTop: isUnderStatusBar ? insets.top : 0 }}>
      <View style={styles.bar}>
        <View style={[styles.side, !leading && styles.narrowSide]}>{leading}</View>
        <View style={styles.titles}>
          <AppText
            variant="title"
            role="heading"
            adjustsFontSizeToFit
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle}
        </View>
        <View style={[styles.side, styles.trailing, !leading && styles.narrowSide]}>{trailing}</View>
      </View>
    </View>
  );
}

interface HeaderTextButtonProps {
  title: string;
  onPress(): void;
  isBold?: boolean;
  disabled?: boolean;
}

export function HeaderTextButton({ title, isBold, ...props }: HeaderTextButtonProps): ReactNode {
  return (
    <PressTarget {...props} label={title} style={styles.textButton}>
      <AppText
        color="accent"
        isBold={isBold}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 54, flexDirection: "row", alignItems: "center", paddingHorizontal: GAP.xs },
  titles: { flexShrink: 1, alignItems: "center" },
  side: { flex: 1, minWidth: 92, flexDirection: "row", alignItems: "center" },
  narrowSide: { minWidth: 72 },
  trailing: { justifyContent: "flex-end" },
  textButton: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: GAP.md,
  },
});
