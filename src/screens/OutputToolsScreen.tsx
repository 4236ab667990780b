import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function OutputToolsScreen(): ReactNode {
  return <SheetLayout title="OutputTools">{null}</SheetLayout>;
}
