import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetLayout } from "../components/SheetLayout";
import { TransitionOptions } from "../features/obsTools/TransitionOptions";

export function TransitionOptionsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("obsTools.transition.title")}>
      <TransitionOptions />
    </SheetLayout>
  );
}
