import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import type { NetworkMonitor, NetworkStatus } from "../types";

function toNetworkStatus(state: NetInfoState): NetworkStatus {
  if (state.type === "wifi" || state.type === "ethernet") {
    return { isOnLocalNetwork: true, ipAddress: state.details.ipAddress };
  }
  // A VPN hides the transport below it and "unknown" is not yet measured; neither proves that Wi-Fi is off.
  return { isOnLocalNetwork: state.type === "vpn" || state.type === "unknown", ipAddress: null };
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo probes an internet host. This call must precede the first subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetworkStatus(state))) };
}
