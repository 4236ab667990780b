import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../components/QueryContent";
import { SheetLayout } from "../components/SheetLayout";
import { CameraList } from "../features/cameras/CameraList";
import { useCameras } from "../features/cameras/hooks";

export function CameraListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("tabs.Cameras")}>
      <QueryContent query={useCameras()}>{(cameras) => <CameraList cameras={cameras} />}</QueryContent>
    </SheetLayout>
  );
}
