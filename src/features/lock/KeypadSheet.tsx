import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HeaderTextButton } from "../../components/HeaderBar";
import { SheetLayout } from "../../components/SheetLayout";

export function KeypadSheet({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <SheetLayout
      title={t("lock.title")}
      leading={<HeaderTextButton title={t("common.cancel")} onPress={goBack} />}
      trailing={null}
    >
      {children}
    </SheetLayout>
  );
}
