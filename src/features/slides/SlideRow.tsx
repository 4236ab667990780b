import { Image } from "expo-image";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CORNER, GAP, usePalette, type ColorName } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { PressTarget } from "../../components/PressTarget";
import type { Slide } from "../../protocols/slides/types";

/** "blank" is the live slide while it is hidden; "pending" is requested and not yet confirmed. */
export type SlideRole = "idle" | "pending" | "live" | "blank";

const TAG_WIDTH = 54;

const BORDER_COLORS: Record<SlideRole, ColorName> = {
  idle: "divider",
  pending: "accent",
  live: "programBorder",
  blank: "warning",
};

interface SlideRowProps {
  slide: Slide;
  index: number;
  role: SlideRole;
  /** False in an excerpt, whose indexes are not slide numbers and whose rows cannot be shown. */
  isNumbered: boolean;
  isPictureLoaded: boolean;
  disabled: boolean;
  onSelect(index: number): void;
}

export const SlideRow = memo(function SlideRow(props: SlideRowProps): ReactNode {
  const { slide, index, role, isNumbered, isPictureLoaded, disabled, onSelect } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const isCurrent = role === "live" || role === "blank";
  const border = { borderColor: palette[BORDER_COLORS[role]], borderWidth: role === "idle" ? 1 : 2.5 };
  const name = isNumbered
    ? t("slides.slide", { number: index + 1 })
    : t(isCurrent ? "slides.now" : "slides.then");
  const label = [name, isCurrent && t(`slides.role.${role}`), slide.text].filter(Boolean).join(", ");
  const rowStyle = [styles.row, { backgroundColor: palette.card }];

  const content = (
    <>
      <View style={styles.tag}>
        {isCurrent ? (
          <Badge
            kind={role === "live" ? "program" : "neutral"}
            text={t(`slides.badge.${role}`)}
            style={styles.badge}
          />
        ) : (
          <AppText
            variant="detail"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.tagText}
          >
            {isNumbered ? slide.tag || index + 1 : name}
          </AppText>
        )}
      </View>
      <View style={styles.body}>
        {slide.pictureUri !== null && (
          // A ProPresenter thumbnail keeps its URL when the slide is edited, so it is not cached.
          <Image
            source={isPictureLoaded ? { uri: slide.pictureUri } : null}
            cachePolicy="none"
            contentFit="contain"
            testID={`slide picture ${index + 1}`}
            style={[styles.picture, { backgroundColor: palette.picture }]}
          />
        )}
        {slide.text !== "" && (
          <AppText
            variant={slide.pictureUri === null ? "body" : "caption"}
            color={isCurrent ? "text" : "textMuted"}
            style={slide.pictureUri === null && styles.text}
          >
            {slide.text}
          </AppText>
        )}
      </View>
      {/* An overlay, so that a wider border moves nothing. */}
      <View style={[styles.border, border]} />
    </>
  );

  if (!isNumbered) {
    return (
      <View accessible aria-label={label} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <PressTarget
      label={label}
      aria-selected={isCurrent}
      aria-busy={role === "pending"}
      disabled={disabled || !slide.isEnabled}
      onPress={() => onSelect(index)}
      style={rowStyle}
    >
      {content}
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    gap: 6,
    paddingVertical: 14,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.lg,
  },
  tag: { minWidth: TAG_WIDTH, alignItems: "flex-start", paddingTop: 2 },
  // A long badge extends into the gap, so that the text does not reflow.
  badge: { marginRight: -GAP.xs },
  tagText: { maxWidth: TAG_WIDTH },
  body: { flex: 1, gap: GAP.xs },
  // At 15 pt a typical line of a hymn fits a phone without wrapping.
  text: { fontSize: 15 },
  picture: { width: "100%", maxWidth: 240, aspectRatio: 16 / 9, borderRadius: CORNER.sm },
  border: { position: "absolute", inset: 0, borderRadius: CORNER.lg, pointerEvents: "none" },
});
