import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function SlideServiceScreen(): ReactNode {
  return <SheetLayout title="SlideService">{null}</SheetLayout>;
}
