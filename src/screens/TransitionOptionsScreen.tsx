import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function TransitionOptionsScreen(): ReactNode {
  return <SheetLayout title="TransitionOptions">{null}</SheetLayout>;
}
