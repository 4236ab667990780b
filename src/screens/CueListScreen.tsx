import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function CueListScreen(): ReactNode {
  return <SheetLayout title="CueList">{null}</SheetLayout>;
}
