import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetLayout } from "../components/SheetLayout";
import { CollectionList } from "../features/obsTools/CollectionList";

export function SceneCollectionsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("obsTools.collections.title")}>
      <CollectionList />
    </SheetLayout>
  );
}
