import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText";
import { FirstLineSlot } from "../FirstLineSlot";
import { Icon } from "../Icon";

export function FieldErrorText({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) return null;
  return (
    <View role="alert" aria-live="polite" accessible style={styles.error}>
      <FirstLineSlot variant="detail">
        <Icon name="alert-circle" size={18} color="danger" />
      </FirstLineSlot>
      <AppText variant="detail" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: 6 },
  message: { flex: 1 },
});
