import { useEffect } from "react";
import { useServices } from "../../app/providers/servicesContext";

/** Calls `onGranted` when the user returns from the system settings with the local-network permission on. */
export function usePermissionRecheck(onGranted: () => void): void {
  const { lifecycle, localNetworkPermission } = useServices().platform;
  useEffect(
    () =>
      lifecycle.subscribe(async (state) => {
        if (state === "active" && (await localNetworkPermission.check())) onGranted();
      }),
    [lifecycle, localNetworkPermission, onGranted],
  );
}
