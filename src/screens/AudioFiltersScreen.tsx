import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function AudioFiltersScreen(): ReactNode {
  return <SheetLayout title="AudioFilters">{null}</SheetLayout>;
}
