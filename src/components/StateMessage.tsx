import type { ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GAP, usePalette } from "../app/theme";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconWell } from "./IconWell";
import { useIsLowLayout } from "./useIsLowLayout";

/** Below this window height the icon and the gaps shrink, so that the action stays in view. */
const FULL_SIZE_MIN_HEIGHT = 640;
const HOME_BAR_CLEARANCE = 40;

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Further actions or a note, below `action`. */
  children?: ReactNode;
}

/** The one template for every empty, unreachable and denied state. */
export function StateMessage({ icon, title, message, action, children }: StateMessageProps): ReactNode {
  const isLow = useIsLowLayout();
  const isCompact = useWindowDimensions().height < FULL_SIZE_MIN_HEIGHT;
  return (
    <ScrollView contentContainerStyle={[styles.container, isCompact && styles.compactContainer]}>
      {!isLow && <IconWell name={icon} size={isCompact ? 56 : 84} />}
      <AppText variant="display" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={[styles.text, isLow && styles.wideText]}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </ScrollView>
  );
}

export function LoadingMessage({ message }: { message: string }): ReactNode {
  return (
    <View role="progressbar" aria-label={message} accessible style={styles.container}>
      <ActivityIndicator size="large" color={usePalette().accent} />
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.md,
    padding: GAP.xl,
    paddingBottom: HOME_BAR_CLEARANCE,
  },
  compactContainer: { gap: GAP.sm, paddingHorizontal: GAP.lg, paddingTop: GAP.md, paddingBottom: GAP.md },
  text: { textAlign: "center", maxWidth: 420 },
  wideText: { maxWidth: 600 },
  actions: { width: "100%", maxWidth: 340, gap: GAP.md, marginTop: GAP.md },
});
