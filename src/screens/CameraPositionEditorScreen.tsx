import type { ReactNode } from "react";
import type { RouteProps } from "../app/navigation/types";
import { ShotEditor } from "../features/cameras/ShotEditor";

export function CameraPositionEditorScreen({ route }: RouteProps<"CameraPositionEditor">): ReactNode {
  return <ShotEditor kind="position" {...route.params} />;
}
