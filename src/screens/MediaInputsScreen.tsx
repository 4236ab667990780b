import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function MediaInputsScreen(): ReactNode {
  return <SheetLayout title="MediaInputs">{null}</SheetLayout>;
}
