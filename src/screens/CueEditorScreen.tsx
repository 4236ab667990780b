import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function CueEditorScreen(): ReactNode {
  return <SheetLayout title="CueEditor">{null}</SheetLayout>;
}
