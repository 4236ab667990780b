import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { CORNER, GAP, usePalette } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { formatPlaybackTime } from "./formatters";
import { useToolFailureToast } from "./hooks";
import type { MediaAction, MediaInput, PlaybackState } from "./media";

// Like the play button in OBS, Play restarts a clip that has stopped.
const MAIN_ACTIONS: Record<PlaybackState, MediaAction> = {
  playing: "pause",
  paused: "resume",
  stopped: "restart",
  failed: "restart",
};

function PlaybackProgress({
  positionMs,
  durationMs,
}: Pick<MediaInput, "positionMs" | "durationMs">): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const elapsedMs = Math.min(positionMs, durationMs);
  return (
    <View style={styles.progress}>
      <View style={[styles.track, { backgroundColor: palette.control }]}>
        <View style={{ width: `${(100 * elapsedMs) / durationMs}%`, backgroundColor: palette.accent }} />
      </View>
      <View style={styles.row}>
        <AppText variant="detail" color="textMuted" isTabular>
          {formatPlaybackTime(elapsedMs)}
        </AppText>
        <AppText variant="detail" isBold isTabular>
          {t("obsTools.media.remaining", { time: formatPlaybackTime(durationMs - elapsedMs) })}
        </AppText>
      </View>
    </View>
  );
}

export const MediaCard = memo(function MediaCard({
  name,
  playback,
  positionMs,
  durationMs,
  isOnProgram,
  isDisabled,
}: MediaInput & { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { media } = useVenueSession().obsTools;
  const toastOnFailure = useToolFailureToast();
  const mainButton = playback === "playing" ? "pause" : "play";
  const playbackText = t(`obsTools.media.playback.${playback}`);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="detail" color={playback === "failed" ? "danger" : "textMuted"}>
            {isOnProgram ? playbackText : t("obsTools.media.offProgram", { playback: playbackText })}
          </AppText>
        </View>
        {isOnProgram && <Badge kind="program" text={t("scenes.badge.program")} />}
      </View>
      {durationMs > 0 && <PlaybackProgress positionMs={positionMs} durationMs={durationMs} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="play-skip-back"
          title={t("obsTools.media.restart")}
          label={`${t("obsTools.media.restart")} ${name}`}
          disabled={isDisabled}
          onPress={() => toastOnFailure(media.triggerAction(name, "restart"))}
        />
        <Button
          icon={mainButton}
          style={styles.mainButton}
          title={t(`obsTools.media.${mainButton}`)}
          label={`${t(`obsTools.media.${mainButton}`)} ${name}`}
          disabled={isDisabled}
          onPress={() => toastOnFailure(media.triggerAction(name, MAIN_ACTIONS[playback]))}
        />
      </ButtonRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14, gap: GAP.md },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: GAP.sm },
  texts: { flex: 1 },
  mainButton: { flexGrow: 2 },
  progress: { gap: 6 },
  track: { height: 6, flexDirection: "row", borderRadius: CORNER.round, overflow: "hidden" },
});
