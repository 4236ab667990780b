import { Children, cloneElement, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GAP } from "../app/theme";
import type { ButtonProps } from "./Button";
import { useFontScale } from "./useFontScale";

const MIN_BUTTON_WIDTH = 100;

/** Lays `Button` children side by side at equal sizes, or stacks them where large text needs the width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const buttons = Children.toArray(children).filter((child) => isValidElement<ButtonProps>(child));
  const flexBasis = MIN_BUTTON_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {buttons.map((button) =>
        cloneElement(button, { style: [styles.button, { flexBasis }, button.props.style] }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: { flexGrow: 1, flexShrink: 1, gap: 6, paddingHorizontal: GAP.sm },
});
