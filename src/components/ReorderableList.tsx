import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, MAX_CONTENT_WIDTH } from "../app/theme";
import { moveItem } from "../shared/moveItem";
import { ReorderableRow, type ReorderableRowContent } from "./ReorderableRow";

/** Above the scroll view's own threshold, so that a swipe that does not start on a handle scrolls. */
const DRAG_ACTIVATION_DISTANCE = 12;
/** On Android, a swipe elsewhere on a list too short to scroll would offset the next drag. */
const HANDLE_AREA = { right: 0, width: 68 };

interface ReorderableListProps<Item> {
  items: Item[];
  describeItem(item: Item): ReorderableRowContent;
  onPressItem(item: Item): void;
  onReorder(items: Item[]): void;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A sheet's scrolling content, with rows that are reordered by their handle or by a screen reader's actions. */
export function ReorderableList<Item extends { id: string }>({
  items,
  describeItem,
  onPressItem,
  onReorder,
  header,
  footer,
}: ReorderableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  function moveRow(fromIndex: number, toIndex: number): void {
    onReorder(moveItem(items, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t("common.reorder.moved", { number: toIndex + 1, total: items.length }),
    );
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, drag, isActive }) => {
        const index = items.indexOf(item);
        return (
          <ReorderableRow
            {...describeItem(item)}
            isDragging={isActive}
            onPress={() => onPressItem(item)}
            onDragStart={drag}
            onMoveUp={index > 0 ? () => moveRow(index, index - 1) : undefined}
            onMoveDown={index < items.length - 1 ? () => moveRow(index, index + 1) : undefined}
          />
        );
      }}
      onDragEnd={({ data }) => onReorder(data)}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      dragHitSlop={HANDLE_AREA}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      containerStyle={styles.column}
      style={styles.fill}
      contentContainerStyle={[styles.content, { paddingBottom: GAP.xl + bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  content: { padding: GAP.lg },
});
