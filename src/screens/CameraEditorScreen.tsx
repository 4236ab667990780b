import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function CameraEditorScreen(): ReactNode {
  return <SheetLayout title="CameraEditor">{null}</SheetLayout>;
}
