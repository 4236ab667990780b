import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CORNER, GAP, usePalette } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { PressTarget } from "../../components/PressTarget";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

export interface KeypadProps {
  onDigit(digit: string): void;
  onBackspace(): void;
  /** Adds the "Forgot PIN?" key. */
  onForgot?(): void;
  isCompact: boolean;
  disabled?: boolean;
}

export function Keypad({ onDigit, onBackspace, onForgot, isCompact, disabled }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const keyStyle = [styles.key, isCompact && styles.compactKey];
  const rowStyle = [styles.row, isCompact && styles.compactGap];

  function renderDigit(digit: string): ReactNode {
    return (
      <PressTarget
        key={digit}
        label={digit}
        disabled={disabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey, { backgroundColor: palette.card, borderColor: palette.divider }]}
      >
        <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.digit}>
          {digit}
        </AppText>
      </PressTarget>
    );
  }

  return (
    <View style={[styles.rows, isCompact && styles.compactGap]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        {onForgot ? (
          <PressTarget label={t("lock.forgot")} onPress={onForgot} style={keyStyle}>
            <AppText
              variant="detail"
              color="accent"
              isBold
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.forgot}
            >
              {t("lock.forgot")}
            </AppText>
          </PressTarget>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigit("0")}
        <IconButton
          icon="backspace-outline"
          size={28}
          color="textMuted"
          label={t("lock.backspace")}
          disabled={disabled}
          onPress={onBackspace}
          style={keyStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: GAP.md },
  row: { flexDirection: "row", gap: GAP.md },
  compactGap: { gap: 6 },
  key: { width: 88, height: 66, alignItems: "center", justifyContent: "center" },
  compactKey: { height: 48 },
  digitKey: { borderRadius: CORNER.lg, borderWidth: 1 },
  digit: { fontSize: 26, lineHeight: 32, fontWeight: "500" },
  forgot: { textAlign: "center" },
});
