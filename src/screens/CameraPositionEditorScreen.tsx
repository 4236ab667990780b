import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function CameraPositionEditorScreen(): ReactNode {
  return <SheetLayout title="CameraPositionEditor">{null}</SheetLayout>;
}
