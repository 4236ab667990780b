import type { ReactNode } from "react";
import type { RouteProps } from "../app/navigation/types";
import { ShotEditor } from "../features/cameras/ShotEditor";

export function CameraPresetEditorScreen({ route }: RouteProps<"CameraPresetEditor">): ReactNode {
  return <ShotEditor kind="preset" {...route.params} />;
}
