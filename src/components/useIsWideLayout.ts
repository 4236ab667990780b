import { useWindowDimensions } from "react-native";
import { WIDE_LAYOUT_MIN_WIDTH } from "../app/theme";

/** True on tablets and in landscape, where the tabs are a side rail. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_LAYOUT_MIN_WIDTH || width > height;
}
