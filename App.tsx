import type { ReactNode } from "react";
import { RootStack } from "./src/app/navigation/RootStack";
import { RootProviders } from "./src/app/providers/RootProviders";
import type { DevicePlatform } from "./src/platform/types";

export default function App({ platform }: { platform: DevicePlatform }): ReactNode {
  return (
    <RootProviders platform={platform}>
      <RootStack />
    </RootProviders>
  );
}
