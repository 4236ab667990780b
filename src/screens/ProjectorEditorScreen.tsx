import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function ProjectorEditorScreen(): ReactNode {
  return <SheetLayout title="ProjectorEditor">{null}</SheetLayout>;
}
