import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { GAP, MIN_TARGET_SIZE, usePalette } from "../app/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconWell } from "./IconWell";
import { PressTarget } from "./PressTarget";
import { useHaptics } from "./useHaptics";

export interface ReorderableRowContent {
  icon: IconName;
  title: string;
  detail?: string;
  /** Replaces `icon` and `detail`. */
  warning?: string;
}

interface ReorderableRowProps extends ReorderableRowContent {
  isDragging: boolean;
  onPress(): void;
  onDragStart(): void;
  /** Undefined for the first row, as `onMoveDown` is for the last. */
  onMoveUp?(): void;
  onMoveDown?(): void;
}

export function ReorderableRow({
  icon,
  title,
  detail,
  warning,
  isDragging,
  onPress,
  onDragStart,
  onMoveUp,
  onMoveDown,
}: ReorderableRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const playHaptic = useHaptics();
  const subtitle = warning ?? detail;
  const actions = [
    { name: "moveUp", label: t("common.reorder.moveUp"), handler: onMoveUp },
    { name: "moveDown", label: t("common.reorder.moveDown"), handler: onMoveDown },
  ].filter(({ handler }) => handler);

  return (
    <View style={styles.cell}>
      <Card
        style={[
          styles.card,
          isDragging && { borderColor: palette.accent, boxShadow: `0 4px 16px ${palette.shadow}` },
        ]}
      >
        <PressTarget
          label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={onPress}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.handler?.()
          }
          style={styles.content}
        >
          {warning ? (
            <IconWell name="warning" color="warning" fill="warningFill" />
          ) : (
            <IconWell name={icon} />
          )}
          <View style={styles.texts}>
            <AppText isBold>{title}</AppText>
            {subtitle !== undefined && (
              <AppText variant="detail" color={warning ? "warning" : "textMuted"}>
                {subtitle}
              </AppText>
            )}
          </View>
        </PressTarget>
        <Pressable
          aria-hidden
          accessible={false}
          testID="drag-handle"
          onPressIn={() => {
            onDragStart();
            playHaptic("tap");
          }}
          style={styles.handle}
        >
          <Icon name="reorder-three" size={26} color="textMuted" />
        </Pressable>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: GAP.sm },
  card: { flexDirection: "row" },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAP.md, padding: 10 },
  texts: { flex: 1 },
  handle: { width: MIN_TARGET_SIZE + GAP.sm, alignItems: "center", justifyContent: "center" },
});
