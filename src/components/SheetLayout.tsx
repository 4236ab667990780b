import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, StyleSheet } from "react-native";
import { HeaderTextButton, type HeaderBarProps } from "./HeaderBar";
import { PageLayout } from "./PageLayout";

interface SheetLayoutProps extends Omit<HeaderBarProps, "isUnderStatusBar"> {
  children: ReactNode;
}

/** The frame of a form-sheet route. Without `trailing` it has a Done button that closes the sheet. */
export function SheetLayout({ children, ...header }: SheetLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAndroid = Platform.OS === "android";
  return (
    // Edge-to-edge Android does not resize the window for the keyboard; on iOS the scroll view adds insets.
    <KeyboardAvoidingView behavior="padding" enabled={isAndroid} style={styles.fill}>
      <PageLayout
        trailing={<HeaderTextButton title={t("common.done")} isBold onPress={() => navigation.goBack()} />}
        {...header}
        isUnderStatusBar={isAndroid}
      >
        {children}
      </PageLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
