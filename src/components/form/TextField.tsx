import { useState, type ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { CORNER, usePalette } from "../../app/theme";
import { AppText, MAX_FONT_SCALE } from "../AppText";
import { IconButton } from "../IconButton";
import { FieldErrorText } from "./FieldErrorText";

export interface TextFieldProps extends Pick<
  TextInputProps,
  "placeholder" | "keyboardType" | "autoCapitalize" | "autoFocus"
> {
  /** A string field of the enclosing form. */
  name: string;
  label: string;
  /** The field that the return key moves to. Without it, the return key closes the keyboard. */
  nextName?: string;
  isSecret?: boolean;
  /** For a narrow field whose parent shows the error at full width. */
  isErrorHidden?: boolean;
  onBlur?(): void;
}

export function TextField({
  name,
  label,
  nextName,
  isSecret,
  isErrorHidden,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const restingBorderColor = isFocused ? palette.accent : palette.divider;

  return (
    <View style={styles.field}>
      <AppText variant="detail" color="textMuted" isBold aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.card,
            borderColor: fieldState.error ? palette.danger : restingBorderColor,
          },
        ]}
      >
        <TextInput
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          secureTextEntry={isSecret && !isRevealed}
          returnKeyType={nextName ? "next" : "done"}
          submitBehavior={nextName ? "submit" : "blurAndSubmit"}
          onSubmitEditing={() => nextName && setFocus(nextName)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textMuted}
          // Android paints the selection in exactly this colour, so it must be translucent there.
          selectionColor={Platform.OS === "android" ? palette.selection : palette.accent}
          cursorColor={palette.accent}
          selectionHandleColor={palette.accent}
          style={[styles.input, { color: palette.text }]}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            size={20}
            color="textMuted"
            label={t(isRevealed ? "common.hideSecret" : "common.showSecret", { label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {!isErrorHidden && <FieldErrorText message={fieldState.error?.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: "row", alignItems: "center", borderRadius: CORNER.md, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
