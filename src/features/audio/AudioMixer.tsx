import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { GAP } from "../../app/theme";
import { StateMessage } from "../../components/StateMessage";
import { AudioInputBoundary } from "./AudioInputBoundary";
import { AudioRow } from "./AudioRow";
import { useAudioState } from "./hooks";
import { selectVisibleInputNames } from "./state";

const MIN_COLUMN_WIDTH = 300;
const MAX_COLUMN_COUNT = 2;
const INITIAL_ROW_COUNT = 8;

interface AudioMixerProps {
  /** Drops the padding around the rows, for a parent that has its own. */
  isEmbedded?: boolean;
}

/** The scrolling list of the visible inputs. It fills its parent, which must not scroll. */
export function AudioMixer({ isEmbedded }: AudioMixerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inputNames = useAudioState(useShallow(selectVisibleInputNames));
  const windowWidth = useWindowDimensions().width;
  const [layoutWidth, setLayoutWidth] = useState(0);
  // An estimate with the wrong column count would mount every row twice.
  const estimatedWidth = isEmbedded ? MIN_COLUMN_WIDTH : windowWidth;
  const listWidth = (layoutWidth || estimatedWidth) - (isEmbedded ? 0 : 2 * GAP.lg);
  const fittingColumnCount = Math.floor((listWidth + GAP.md) / (MIN_COLUMN_WIDTH + GAP.md));
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, fittingColumnCount));
  const rowWidth = Math.floor((listWidth + GAP.md) / columnCount - GAP.md);

  return (
    <View style={styles.container} onLayout={(event) => setLayoutWidth(event.nativeEvent.layout.width)}>
      <AudioInputBoundary>
        {inputNames.length === 0 ? (
          <StateMessage
            icon="eye-off-outline"
            title={t("audio.allHiddenTitle")}
            message={t("audio.allHiddenMessage")}
            action={{
              title: t("audio.chooseSources"),
              onPress: () => navigation.navigate("AudioVisibility"),
            }}
          />
        ) : (
          <FlatList
            key={columnCount}
            numColumns={columnCount}
            data={inputNames}
            keyExtractor={(inputName) => inputName}
            renderItem={({ item }) => <AudioRow inputName={item} width={rowWidth} />}
            initialNumToRender={INITIAL_ROW_COUNT}
            // Only mounted rows animate a meter: those on screen, and one screen to either side.
            windowSize={3}
            columnWrapperStyle={columnCount > 1 ? styles.gap : undefined}
            contentContainerStyle={[styles.gap, !isEmbedded && styles.padding]}
          />
        )}
      </AudioInputBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  gap: { gap: GAP.md },
  padding: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
});
