import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { CORNER, GAP, MIN_TARGET_SIZE, usePalette } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { PressTarget } from "../../components/PressTarget";
import { useHasNetwork } from "../connection/hooks";
import { useCameraState } from "./hooks";
import type { ShotKind } from "./types";

const SHORT_LABEL_LENGTH = 7;

export const SHOT_EDITOR_ROUTES = { preset: "CameraPresetEditor", position: "CameraPositionEditor" } as const;

interface ShotTileProps {
  cameraId: string;
  kind: ShotKind;
  slot: number;
  label: string | null;
  /** Never true for a preset, which another controller may have stored. */
  isEmpty: boolean;
  isLarge: boolean;
}

export const ShotTile = memo(function ShotTile(props: ShotTileProps): ReactNode {
  const { cameraId, kind, slot, label, isEmpty, isLarge } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const { cameras } = useVenueSession();
  const isActive = useCameraState(
    ({ activeShots }) => activeShots[cameraId]?.kind === kind && activeShots[cameraId].slot === slot,
  );
  const title = label ?? t(isEmpty ? "cameras.emptySlot" : "cameras.unnamedSlot");
  const compactVariant = label === null || label.length > SHORT_LABEL_LENGTH ? "caption" : "detail";
  const restingColor = label === null ? "textMuted" : "text";

  function openEditor(): void {
    navigation.navigate(SHOT_EDITOR_ROUTES[kind], { cameraId, slot });
  }

  function recallShot(): void {
    const recall = kind === "preset" ? cameras.recallPreset : cameras.recallPosition;
    recall(cameraId, slot).catch(cameras.reportFailure);
  }

  return (
    <PressTarget
      label={`${t(`cameras.${kind}.title`, { slot })}, ${title}`}
      aria-selected={isActive}
      accessibilityHint={t(`cameras.${kind}.hint`)}
      disabled={!useHasNetwork()}
      onPress={isEmpty ? openEditor : recallShot}
      onLongPress={openEditor}
      style={[styles.tile, isLarge && styles.large, !isEmpty && { backgroundColor: palette.card }]}
    >
      <AppText variant="caption" color="textMuted" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {slot}
      </AppText>
      <AppText
        variant={isLarge ? "body" : compactVariant}
        color={isActive ? "accent" : restingColor}
        isBold={label !== null}
        numberOfLines={label?.includes(" ") ? 2 : 1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
      <View
        style={[
          styles.border,
          isEmpty && styles.dashed,
          isActive ? { borderWidth: 2, borderColor: palette.accent } : { borderColor: palette.divider },
        ]}
      />
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingLeft: GAP.sm,
    paddingRight: GAP.xs,
    borderRadius: CORNER.md,
  },
  large: { minHeight: 64, paddingLeft: GAP.md },
  border: { position: "absolute", inset: 0, borderWidth: 1, borderRadius: CORNER.md, pointerEvents: "none" },
  dashed: { borderStyle: "dashed" },
});
