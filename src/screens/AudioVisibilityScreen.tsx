import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function AudioVisibilityScreen(): ReactNode {
  return <SheetLayout title="AudioVisibility">{null}</SheetLayout>;
}
