import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetLayout } from "../components/SheetLayout";
import { MediaList } from "../features/obsTools/MediaList";

export function MediaInputsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("obsTools.media.title")}>
      <MediaList />
    </SheetLayout>
  );
}
