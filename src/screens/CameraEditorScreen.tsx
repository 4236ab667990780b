import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { EditorLoader } from "../components/form/EditorSheet";
import { CameraForm } from "../features/cameras/CameraForm";
import { useCameras } from "../features/cameras/hooks";

export function CameraEditorScreen({ route }: RouteProps<"CameraEditor">): ReactNode {
  const { t } = useTranslation();
  const { cameraId } = route.params;
  const title = t(cameraId === undefined ? "cameras.newTitle" : "cameras.editTitle");
  return (
    <EditorLoader title={title} query={useCameras()}>
      {(cameras) => <CameraForm title={title} cameras={cameras} cameraId={cameraId} />}
    </EditorLoader>
  );
}
