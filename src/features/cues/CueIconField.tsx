import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CORNER, GAP, MIN_TARGET_SIZE, usePalette } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import type { CueFields } from "./form";
import { CUE_ICON_NAMES } from "./icons";
import { CUE_ICONS } from "./types";

export function CueIconField(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { value, onChange } = useController<CueFields, "icon">({ name: "icon" }).field;
  return (
    <View style={styles.field}>
      <AppText variant="detail" color="textMuted" isBold aria-hidden>
        {t("cues.iconLabel")}
      </AppText>
      <View role="radiogroup" aria-label={t("cues.iconLabel")} style={styles.options}>
        {CUE_ICONS.map((icon) => (
          <IconButton
            key={icon}
            role="radio"
            label={t(`cues.icon.${icon}`)}
            aria-checked={icon === value}
            icon={CUE_ICON_NAMES[icon]}
            size={20}
            color={icon === value ? "onAccent" : "textMuted"}
            onPress={() => onChange(icon)}
            style={[styles.option, { backgroundColor: icon === value ? palette.accent : palette.control }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  options: { flexDirection: "row", flexWrap: "wrap", gap: GAP.sm },
  // Four to a row, whatever the width.
  option: { flexGrow: 1, flexBasis: "21%", minWidth: MIN_TARGET_SIZE, borderRadius: CORNER.md },
});
