import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function SceneSourcesScreen(): ReactNode {
  return <SheetLayout title="SceneSources">{null}</SheetLayout>;
}
