import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TEXT_VARIANTS } from "./AppText";
import { useFontScale } from "./useFontScale";

interface FirstLineSlotProps {
  /** The variant of the text beside the slot. */
  variant?: keyof typeof TEXT_VARIANTS;
  children: ReactNode;
}

/** Centres an icon on the first line of the text beside it, at any text size. */
export function FirstLineSlot({ variant = "body", children }: FirstLineSlotProps): ReactNode {
  const height = TEXT_VARIANTS[variant].lineHeight * useFontScale();
  return <View style={[styles.slot, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  slot: { justifyContent: "center" },
});
