import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, type Tone } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconWell } from "../../components/IconWell";
import { StatusPill } from "../../components/StatusPill";
import { describeProjector } from "./descriptions";
import { useProjectorView } from "./hooks";
import { ProjectorAlert } from "./ProjectorAlert";
import { ProjectorButtons } from "./ProjectorButtons";
import type { ProjectorStatus } from "./state";
import type { Projector } from "./types";

const POWER_TONES: Record<ProjectorStatus["power"], Tone> = {
  on: "healthy",
  off: "neutral",
  warming: "warning",
  cooling: "warning",
  unknown: "neutral",
};

export function ProjectorCard({ projector }: { projector: Projector }): ReactNode {
  const { t, i18n } = useTranslation();
  const view = useProjectorView(projector.id);
  const power = view.status?.power ?? "unknown";
  const powerText = t(`projectors.power.${power}`);
  const detail = describeProjector(t, i18n.language, view);

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="heading"
        aria-label={`${projector.name}, ${powerText}, ${detail}`}
        style={styles.summary}
      >
        <IconWell name="tv-outline" />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="title" style={styles.name}>
              {projector.name}
            </AppText>
            <StatusPill text={powerText} tone={POWER_TONES[power]} />
          </View>
          <AppText variant="detail" color="textMuted" isTabular>
            {detail}
          </AppText>
        </View>
      </View>
      <ProjectorButtons projector={projector} view={view} />
      <ProjectorAlert view={view} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 14, gap: GAP.md },
  summary: { flexDirection: "row", alignItems: "center", gap: GAP.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: GAP.sm },
  name: { flexGrow: 1, flexBasis: "40%" },
});
