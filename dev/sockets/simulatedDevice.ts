import mitt from "mitt";
import type { Endpoint, Sockets } from "../../src/platform/sockets";
import type { DevicePlatform, LifecycleState, NetworkStatus } from "../../src/platform/types";
import { guardSockets } from "./guardSockets";

/** What a person can do to a phone from outside the app. */
export interface DeviceControls {
  setWifi(isEnabled: boolean): void;
  setLifecycle(state: LifecycleState): void;
  setLocalNetworkPermission(isGranted: boolean): void;
  /** Before the app has started, `url` becomes its launch URL. */
  openLink(url: string): void;
}

export interface SimulatedDevice {
  controls: DeviceControls;
  platform: Pick<
    DevicePlatform,
    "sockets" | "network" | "lifecycle" | "localNetworkPermission" | "incomingLinks"
  >;
}

/** The Wi-Fi, lifecycle, permission and links of a phone that can reach only loopback, for the preview and tests. */
export function createSimulatedDevice(
  sockets: Sockets,
  onDestination?: (destination: Endpoint) => void,
): SimulatedDevice {
  const events = mitt<{ network: NetworkStatus; lifecycle: LifecycleState; link: string }>();
  let launchUrl: string | null = null;
  let isWifiEnabled = true;
  let isPermissionGranted = true;

  function getNetworkStatus(): NetworkStatus {
    return { isOnLocalNetwork: isWifiEnabled, ipAddress: isWifiEnabled ? "127.0.0.2" : null };
  }

  return {
    controls: {
      setWifi(isEnabled) {
        isWifiEnabled = isEnabled;
        events.emit("network", getNetworkStatus());
      },
      setLifecycle: (state) => events.emit("lifecycle", state),
      setLocalNetworkPermission(isGranted) {
        isPermissionGranted = isGranted;
      },
      openLink(url) {
        if (events.all.get("link")?.length) events.emit("link", url);
        else launchUrl = url;
      },
    },
    platform: {
      sockets: guardSockets(sockets, { isLinkUp: () => isWifiEnabled, onDestination }),
      network: {
        subscribe(listener) {
          listener(getNetworkStatus());
          events.on("network", listener);
          return () => events.off("network", listener);
        },
      },
      lifecycle: {
        subscribe(listener) {
          events.on("lifecycle", listener);
          return () => events.off("lifecycle", listener);
        },
      },
      incomingLinks: {
        subscribe(listener) {
          if (launchUrl !== null) listener(launchUrl);
          launchUrl = null;
          events.on("link", listener);
          return () => events.off("link", listener);
        },
      },
      localNetworkPermission: {
        request: async () => isPermissionGranted,
        check: async () => isPermissionGranted,
        openSystemSettings: async () => {},
      },
    },
  };
}
