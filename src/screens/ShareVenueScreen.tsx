import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function ShareVenueScreen(): ReactNode {
  return <SheetLayout title="ShareVenue">{null}</SheetLayout>;
}
