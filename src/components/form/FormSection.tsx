import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../app/theme";
import { AppText } from "../AppText";

interface FormSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormSection({ title, hint, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="detail" color="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP.md },
  texts: { gap: 2 },
});
