import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import type { Settings } from "../../features/settings/storage";
import { PaletteContext, PALETTES } from "../theme";

interface ThemeProviderProps {
  appearance: Settings["appearance"];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <View style={[styles.fill, { backgroundColor: palette.canvas }]}>{children}</View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
