import { Linking, PermissionsAndroid, Platform, type Permission } from "react-native";
import type { LocalNetworkPermission } from "../types";

// React Native has no constant for this permission and passes any name on to Android.
const ACCESS_LOCAL_NETWORK = "android.permission.ACCESS_LOCAL_NETWORK" as Permission;
const FIRST_API_LEVEL_WITH_PERMISSION = 37;

/** iOS prompts by itself at the first local connection and has no API to read the answer. */
function isPermissionRequired(): boolean {
  return Platform.OS === "android" && Platform.Version >= FIRST_API_LEVEL_WITH_PERMISSION;
}

export const localNetworkPermission: LocalNetworkPermission = {
  request: async () =>
    !isPermissionRequired() || (await PermissionsAndroid.request(ACCESS_LOCAL_NETWORK)) === "granted",
  check: async () => !isPermissionRequired() || PermissionsAndroid.check(ACCESS_LOCAL_NETWORK),
  openSystemSettings: () => Linking.openSettings(),
};
