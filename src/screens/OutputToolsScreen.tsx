import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetLayout } from "../components/SheetLayout";
import { OutputTools } from "../features/obsTools/OutputTools";

export function OutputToolsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("obsTools.outputs.title")}>
      <OutputTools />
    </SheetLayout>
  );
}
