import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetLayout } from "../components/SheetLayout";
import { VisibilityList } from "../features/audio/VisibilityList";

export function AudioVisibilityScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("audio.visibility.edit")}>
      <VisibilityList />
    </SheetLayout>
  );
}
