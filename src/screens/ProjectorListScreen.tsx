import type { ReactNode } from "react";
import { SheetLayout } from "../components/SheetLayout";

export function ProjectorListScreen(): ReactNode {
  return <SheetLayout title="ProjectorList">{null}</SheetLayout>;
}
