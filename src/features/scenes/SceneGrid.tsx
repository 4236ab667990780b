import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScaledSize,
  type ViewToken,
} from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP, TALL_LAYOUT_MIN_HEIGHT } from "../../app/theme";
import { COMPACT_FONT_SCALE } from "../../components/AppText";
import { Callout } from "../../components/Callout";
import { SectionHeading } from "../../components/SectionHeading";
import { ControlToolsButton } from "../obsTools/ControlToolsButton";
import { useThumbnailRefresh, useVisibleSceneNames } from "./hooks";
import { SceneBoundary } from "./SceneBoundary";
import { SceneTile } from "./SceneTile";

const TILE_GAP = 10;
const INITIAL_ROW_COUNT = 4;
const VIEWABILITY = { itemVisiblePercentThreshold: 1 };

function getColumnCount(gridWidth: number, window: ScaledSize): number {
  const isTablet = Math.min(window.width, window.height) >= TALL_LAYOUT_MIN_HEIGHT;
  const minTileWidth = isTablet || window.fontScale > COMPACT_FONT_SCALE ? 150 : 88;
  return Math.max(2, Math.floor((gridWidth + TILE_GAP) / (minTileWidth + TILE_GAP)));
}

interface SceneGridProps {
  /** Scrolls with the tiles, above them. */
  header?: ReactNode;
}

export function SceneGrid({ header }: SceneGridProps): ReactNode {
  const { t } = useTranslation();
  const sceneNames = useVisibleSceneNames();
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const gridWidth = (measuredWidth ?? window.width) - 2 * GAP.lg;
  const columnCount = getColumnCount(gridWidth, window);
  const tileWidth = (gridWidth - TILE_GAP * (columnCount - 1)) / columnCount;

  // Until the list reports what is on screen, the first rows are.
  const [viewableNames, setViewableNames] = useState<string[] | null>(null);
  const handleViewableItems = useCallback(({ viewableItems }: { viewableItems: ViewToken<string>[] }) => {
    setViewableNames(viewableItems.map((token) => token.item));
  }, []);
  useThumbnailRefresh(
    useMemo(
      () => viewableNames ?? sceneNames.slice(0, INITIAL_ROW_COUNT * columnCount),
      [viewableNames, sceneNames, columnCount],
    ),
  );
  useFocusEffect(useVenueSession().scenes.watchOrder);

  return (
    <SceneBoundary>
      <View
        style={styles.fill}
        onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width || null)}
      >
        <FlatList
          // A FlatList cannot change its column count while mounted.
          key={columnCount}
          data={sceneNames}
          numColumns={columnCount}
          keyExtractor={(sceneName) => sceneName}
          renderItem={({ item }) => <SceneTile sceneName={item} width={tileWidth} />}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={5}
          viewabilityConfig={VIEWABILITY}
          onViewableItemsChanged={handleViewableItems}
          ListHeaderComponent={
            <View>
              {header && <View style={styles.header}>{header}</View>}
              <View style={styles.headingRow}>
                <SectionHeading title={t("scenes.heading")} />
                <ControlToolsButton />
              </View>
            </View>
          }
          ListEmptyComponent={
            <Callout
              tone="neutral"
              icon="eye-off-outline"
              title={t("scenes.allHiddenTitle")}
              message={t("scenes.allHiddenMessage")}
            />
          }
          columnWrapperStyle={styles.row}
          contentContainerStyle={styles.content}
        />
      </View>
    </SceneBoundary>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: GAP.lg },
  header: { gap: GAP.md, paddingTop: GAP.md },
  headingRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  row: { gap: TILE_GAP, paddingBottom: TILE_GAP },
});
