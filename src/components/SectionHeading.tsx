import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GAP } from "../app/theme";
import { AppText } from "./AppText";

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      isBold
      role="heading"
      numberOfLines={1}
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { textTransform: "uppercase", letterSpacing: 0.6, paddingHorizontal: GAP.xs },
});
