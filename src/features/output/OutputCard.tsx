import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Callout } from "../../components/Callout";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { IconWell } from "../../components/IconWell";
import { useOutputState } from "./hooks";
import { OutputButtons } from "./OutputButtons";
import { OutputReadout } from "./OutputReadout";
import { selectIsDiskSpaceLow, selectIsDroppingFrames } from "./selectors";
import type { OutputKind, OutputState } from "./types";

const ICONS = { stream: "radio-outline", record: "recording-outline" } as const;

function selectHint(state: OutputState, kind: OutputKind): "reconnecting" | "dropping" | "lowDisk" | null {
  if (!state.isCurrent) return null;
  if (state[kind].phase === "reconnecting") return "reconnecting";
  if (selectIsDroppingFrames(state, kind)) return "dropping";
  return kind === "record" && selectIsDiskSpaceLow(state) ? "lowDisk" : null;
}

export function OutputCard({ kind }: { kind: OutputKind }): ReactNode {
  const { t } = useTranslation();
  const { output } = useVenueSession();
  const phase = useOutputState((state) => (state.isCurrent ? state[kind].phase : "unknown"));
  const incident = useOutputState((state) => state[kind].incident);
  const hint = useOutputState((state) => selectHint(state, kind));

  return (
    <Card testID={`${kind} card`} style={styles.card}>
      <View style={styles.header}>
        <IconWell name={ICONS[kind]} />
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <AppText variant="title" role="heading">
              {t(`output.${kind}.title`)}
            </AppText>
            {incident ? (
              <IconButton
                icon="close"
                color="textMuted"
                label={t(`output.${kind}.dismiss`)}
                onPress={() => output.dismissIncident(kind)}
                style={styles.dismiss}
              />
            ) : (
              <Badge
                kind={phase === "live" ? "program" : "neutral"}
                text={t(phase === "live" ? `output.${kind}.live` : `output.phase.${phase}`)}
              />
            )}
          </View>
          {hint && (
            <AppText variant="caption" color="warning" isBold role="alert" aria-live="polite">
              {t(`output.hint.${hint}`)}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.body}>
        {incident ? (
          <Callout
            tone={incident === "endedUnobserved" ? "warning" : "danger"}
            icon="alert-circle"
            title={t(`output.${kind}.${incident}.title`)}
            message={t(`output.${kind}.${incident}.message`)}
          />
        ) : (
          <OutputReadout kind={kind} />
        )}
      </View>
      <OutputButtons kind={kind} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 14, gap: GAP.sm },
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  titles: { flex: 1 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  dismiss: { marginVertical: -GAP.xs, marginRight: -GAP.sm },
  body: { flexGrow: 1 },
});
