import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "./AppText";

/** The factor by which the system's text size enlarges an `AppText`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
