import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetLayout } from "../components/SheetLayout";
import { SceneSourceList } from "../features/obsTools/SceneSourceList";

export function SceneSourcesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("obsTools.sources.title")}>
      <SceneSourceList />
    </SheetLayout>
  );
}
