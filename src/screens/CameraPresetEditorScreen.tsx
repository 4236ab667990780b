import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function CameraPresetEditorScreen(): ReactNode {
  return <SheetLayout title="CameraPresetEditor">{null}</SheetLayout>;
}
