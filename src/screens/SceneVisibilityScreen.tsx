import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetLayout } from "../components/SheetLayout";
import { SceneVisibilityList } from "../features/scenes/SceneVisibilityList";

export function SceneVisibilityScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("scenes.visibility.title")}>
      <SceneVisibilityList />
    </SheetLayout>
  );
}
