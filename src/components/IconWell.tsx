import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette, type ColorName } from "../app/theme";
import { Icon, type IconName } from "./Icon";

interface IconWellProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

export function IconWell({ name, size = 38, color = "accent", fill = "control" }: IconWellProps): ReactNode {
  const backgroundColor = usePalette()[fill];
  return (
    <View style={[styles.well, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.53)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: "center", justifyContent: "center" },
});
