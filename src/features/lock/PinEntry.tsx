import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { CORNER, GAP, usePalette } from "../../app/theme";
import { AppText } from "../../components/AppText";
import type { IconName } from "../../components/Icon";
import { IconWell } from "../../components/IconWell";
import { LOCK_PIN_LENGTH } from "../profiles/form";
import { Keypad, type KeypadProps } from "./Keypad";

/** Below this window height the icon is omitted and the keys are shorter. */
const REGULAR_MIN_HEIGHT = 800;

interface PinEntryProps extends Pick<KeypadProps, "onForgot" | "disabled"> {
  icon: IconName;
  title: string;
  hint: string;
  /** Replaces `hint` until the next digit is typed. */
  errorMessage?: string;
  /** The digits are cleared when this settles. */
  onComplete(pin: string): Promise<void>;
}

function PinDots({ filledCount }: { filledCount: number }): ReactNode {
  const { t } = useTranslation();
  const { accent, textMuted } = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={t("lock.progress", { filledCount, total: LOCK_PIN_LENGTH })}
      style={styles.dots}
    >
      {Array.from({ length: LOCK_PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < filledCount
              ? { borderColor: accent, backgroundColor: accent }
              : { borderColor: textMuted },
          ]}
        />
      ))}
    </View>
  );
}

export function PinEntry({
  icon,
  title,
  hint,
  errorMessage,
  onComplete,
  ...keypad
}: PinEntryProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const [digits, setDigits] = useState("");
  const isCompact = height < REGULAR_MIN_HEIGHT;
  const isSideBySide = isCompact && width > height;
  const visibleError = digits === "" ? errorMessage : undefined;
  const isComplete = digits.length === LOCK_PIN_LENGTH;

  // Not while disabled: the lockout message changes every second.
  const announcement = keypad.disabled ? undefined : visibleError;
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function appendDigit(digit: string): void {
    if (isComplete) return;
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length === LOCK_PIN_LENGTH) void onComplete(pin).finally(() => setDigits(""));
  }

  function deleteDigit(): void {
    if (!isComplete) setDigits(digits.slice(0, -1));
  }

  return (
    <ScrollView contentContainerStyle={[styles.container, isSideBySide && styles.sideBySide]}>
      <View style={[styles.prompt, isCompact && styles.compactPrompt]}>
        {(isSideBySide || !isCompact) && <IconWell name={icon} size={56} />}
        <AppText variant="heading" role="heading" aria-live="polite" style={styles.centred}>
          {title}
        </AppText>
        <PinDots filledCount={digits.length} />
        <AppText
          variant="detail"
          color={visibleError ? "danger" : "textMuted"}
          isTabular
          style={[styles.centred, styles.message]}
        >
          {visibleError ?? hint}
        </AppText>
      </View>
      <Keypad {...keypad} isCompact={isCompact} onDigit={appendDigit} onBackspace={deleteDigit} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: GAP.sm, padding: GAP.md },
  sideBySide: { flexDirection: "row", gap: GAP.xl },
  prompt: { width: 296, flexShrink: 1, alignItems: "center", gap: GAP.lg, marginBottom: GAP.md },
  compactPrompt: { gap: GAP.md, marginBottom: 0 },
  centred: { textAlign: "center" },
  // Two lines are reserved, so that an error does not move the keys.
  message: { minHeight: 38 },
  dots: { flexDirection: "row", gap: GAP.lg },
  dot: { width: 14, height: 14, borderRadius: CORNER.round, borderWidth: 1.5 },
});
