import type { ReactNode } from "react";
import type { RouteProps } from "../app/navigation/types";
import { FullScreenMonitor } from "../features/scenes/FullScreenMonitor";

export function FullScreenPictureScreen({ route, navigation }: RouteProps<"FullScreenPicture">): ReactNode {
  return <FullScreenMonitor role={route.params.role} onClose={() => navigation.goBack()} />;
}
