import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { DISABLED_OPACITY, usePalette } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { useIsObsReady } from "../connection/hooks";
import { usePictureUri } from "./hooks";

export const PICTURE_ASPECT_RATIO = 16 / 9;

interface SourcePictureProps {
  sourceName: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The latest picture of an OBS source, dimmed while it cannot be refreshed. It requests no capture itself. */
export function SourcePicture({ sourceName, style }: SourcePictureProps): ReactNode {
  const uri = usePictureUri(sourceName);
  const isLive = useIsObsReady();
  return (
    <View style={[styles.frame, { backgroundColor: usePalette().picture }, style]}>
      {uri === undefined ? (
        <Icon name="image-outline" size={24} color="neutralBadge" />
      ) : (
        // Each picture is shown once, so caching would only grow. The old one stays until the new is decoded.
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentFit="contain"
          testID={`picture ${sourceName}`}
          style={[StyleSheet.absoluteFill, !isLive && styles.stale]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  stale: { opacity: DISABLED_OPACITY },
});
