import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function CameraListScreen(): ReactNode {
  return <SheetLayout title="CameraList">{null}</SheetLayout>;
}
