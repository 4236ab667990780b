import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SectionHeading } from "../../components/SectionHeading";
import { ShotTile } from "./ShotTile";
import { findShot, listSlots } from "./slots";
import type { Camera, ShotKind } from "./types";

const COLUMN_COUNTS: Record<ShotKind, number> = { preset: 4, position: 5 };

export function ShotGrid({
  camera,
  kind,
  isLarge,
}: {
  camera: Camera;
  kind: ShotKind;
  isLarge: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const slots = listSlots(kind);
  const columnCount = COLUMN_COUNTS[kind];
  const rows = Array.from({ length: slots.length / columnCount }, (_, rowIndex) =>
    slots.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      <SectionHeading title={t(`cameras.${kind}.heading`)} />
      {rows.map((rowSlots) => (
        <View key={rowSlots[0]} style={styles.row}>
          {rowSlots.map((slot) => {
            const shot = findShot(camera, kind, slot);
            return (
              <ShotTile
                key={slot}
                cameraId={camera.id}
                kind={kind}
                slot={slot}
                label={shot?.label ?? null}
                isEmpty={kind === "position" && !shot}
                isLarge={isLarge}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  row: { flexDirection: "row", gap: 6 },
});
