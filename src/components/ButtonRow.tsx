import { Children, cloneElement, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ButtonProps } from "./Button";

/** Lays `Button` children side by side, at equal widths and heights. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const buttons = Children.toArray(children).filter((child) => isValidElement<ButtonProps>(child));
  return (
    <View style={styles.row}>
      {buttons.map((button) => cloneElement(button, { style: [styles.button, button.props.style] }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  button: { flex: 1 },
});
