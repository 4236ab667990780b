import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { QueryContent } from "../components/QueryContent";
import { SheetLayout } from "../components/SheetLayout";
import { CameraOptions } from "../features/cameras/CameraOptions";
import { useCamera } from "../features/cameras/hooks";

export function CameraOptionsScreen({ route }: RouteProps<"CameraOptions">): ReactNode {
  const { t } = useTranslation();
  const query = useCamera(route.params.cameraId);
  return (
    <SheetLayout title={query.data?.name ?? t("cameras.selector")}>
      <QueryContent query={query}>{(camera) => <CameraOptions camera={camera} />}</QueryContent>
    </SheetLayout>
  );
}
