import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function SceneCollectionsScreen(): ReactNode {
  return <SheetLayout title="SceneCollections">{null}</SheetLayout>;
}
