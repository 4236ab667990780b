import { useWindowDimensions } from "react-native";
import { TALL_LAYOUT_MIN_HEIGHT } from "../app/theme";

/** True on a phone in landscape. */
export function useIsLowLayout(): boolean {
  return useWindowDimensions().height < TALL_LAYOUT_MIN_HEIGHT;
}
