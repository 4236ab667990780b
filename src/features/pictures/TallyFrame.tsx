import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { CORNER, GAP, usePalette } from "../../app/theme";
import { Badge } from "../../components/Badge";
import type { SceneRole } from "../scenes/state";

interface TallyFrameProps {
  role: SceneRole;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card with the red program or green preview border and badge. The border is an overlay, so nothing shifts. */
export function TallyFrame({ role, isLarge, style, children }: TallyFrameProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const borderRadius = isLarge ? CORNER.lg : CORNER.md;
  const border =
    role === "idle"
      ? { borderWidth: 1, borderColor: palette.divider }
      : { borderWidth: 3, borderColor: palette[`${role}Border`] };
  return (
    <View style={[styles.frame, { borderRadius, backgroundColor: palette.card }, style]}>
      {children}
      <View
        testID="tally border"
        style={[styles.border, border, { borderRadius, padding: isLarge ? GAP.sm : GAP.xs }]}
      >
        {role !== "idle" && <Badge kind={role} text={t(`scenes.badge.${role}`)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  border: { position: "absolute", inset: 0, alignItems: "flex-start", pointerEvents: "none" },
});
