import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "venue-session";

export function setKeepAwake(isEnabled: boolean): void {
  const change = isEnabled ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
  // Android rejects while the app has no activity, when there is no screen to keep awake.
  change.catch(() => {});
}
