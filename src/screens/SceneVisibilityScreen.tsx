import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function SceneVisibilityScreen(): ReactNode {
  return <SheetLayout title="SceneVisibility">{null}</SheetLayout>;
}
