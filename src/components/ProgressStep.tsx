import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GAP, usePalette } from "../app/theme";
import { AppText } from "./AppText";
import { FirstLineSlot } from "./FirstLineSlot";
import { Icon, type IconProps } from "./Icon";

export type StepStatus = "waiting" | "running" | "done" | "warning" | "failed";

const ICONS: Record<Exclude<StepStatus, "running">, IconProps> = {
  waiting: { name: "ellipse-outline", color: "textMuted" },
  done: { name: "checkmark-circle", color: "healthy" },
  warning: { name: "warning", color: "warning" },
  failed: { name: "close-circle", color: "danger" },
};

interface ProgressStepProps {
  title: string;
  detail?: string;
  status: StepStatus;
}

export function ProgressStep({ title, detail, status }: ProgressStepProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = [title, t(`common.stepStatus.${status}`), detail].filter(Boolean).join(", ");
  return (
    <View accessible aria-label={label} style={styles.step}>
      <FirstLineSlot>
        <View style={styles.indicator}>
          {status === "running" ? (
            <ActivityIndicator color={palette.accent} />
          ) : (
            <Icon {...ICONS[status]} size={24} />
          )}
        </View>
      </FirstLineSlot>
      <View style={styles.texts}>
        <AppText color={status === "waiting" ? "textMuted" : "text"}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: GAP.md, paddingVertical: 2 },
  indicator: { width: 26, height: 26, alignItems: "center", justifyContent: "center" },
  texts: { flex: 1 },
});
