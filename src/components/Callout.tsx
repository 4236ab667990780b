import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CORNER, GAP, TONES, usePalette, type Tone } from "../app/theme";
import { AppText } from "./AppText";
import { FirstLineSlot } from "./FirstLineSlot";
import { Icon, type IconName } from "./Icon";

interface CalloutProps {
  tone: Tone;
  title: string;
  /** What to try. */
  message?: string;
  icon?: IconName;
}

export function Callout({ tone, title, message, icon }: CalloutProps): ReactNode {
  const { color, fill } = TONES[tone];
  const isNeutral = tone === "neutral";
  return (
    <View
      role="alert"
      aria-live="polite"
      accessible
      style={[styles.callout, { backgroundColor: usePalette()[fill] }]}
    >
      {icon && (
        <FirstLineSlot>
          <Icon name={icon} color={color} />
        </FirstLineSlot>
      )}
      <View style={styles.texts}>
        <AppText color={isNeutral ? "text" : color} isBold>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="detail" color={isNeutral ? "textMuted" : "text"}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: "row", gap: GAP.sm, padding: GAP.md, borderRadius: CORNER.md },
  texts: { flex: 1, gap: 2 },
});
