import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function CameraOptionsScreen(): ReactNode {
  return <SheetLayout title="CameraOptions">{null}</SheetLayout>;
}
