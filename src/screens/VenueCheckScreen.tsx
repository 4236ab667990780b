import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function VenueCheckScreen(): ReactNode {
  return <SheetLayout title="VenueCheck">{null}</SheetLayout>;
}
