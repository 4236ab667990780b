import { md5 } from "@noble/hashes/legacy";
import { bytesToHex } from "@noble/hashes/utils";
import appConfig from "../../app.json";
import { cryptography } from "../../src/platform/native/cryptography";
import { sendHttpRequest } from "../../src/platform/native/http";
import { lifecycleMonitor } from "../../src/platform/native/lifecycleMonitor";
import { openSqlite } from "../../src/platform/native/sqlite";
import type { DevicePlatform, SqlConnection } from "../../src/platform/types";
import { DEMO_HOST, DEMO_PORTS } from "../demo/addresses";
import { createRelaySockets } from "../relay/client";
import { createSimulatedDevice, type DeviceControls } from "../sockets/simulatedDevice";
import { openBrowserWebSocket } from "./browserWebSocket";

/** `isPersistent` keeps venues across reloads; otherwise each load is a fresh install. */
export function createPreviewPlatform(isPersistent: boolean): {
  platform: DevicePlatform;
  controls: DeviceControls;
} {
  const secretStorage = isPersistent ? localStorage : sessionStorage;
  let connection: Promise<SqlConnection> | null = null;
  const device = createSimulatedDevice({
    openWebSocket: openBrowserWebSocket,
    sendHttpRequest: (request) => sendHttpRequest(fetch, request),
    ...createRelaySockets(openBrowserWebSocket, `ws://${DEMO_HOST}:${DEMO_PORTS.relay}`),
  });
  lifecycleMonitor.subscribe(device.controls.setLifecycle);

  return {
    controls: device.controls,
    platform: {
      ...device.platform,
      openDatabase: () => (connection ??= openSqlite(isPersistent ? "preview.db" : ":memory:")),
      secrets: {
        get: async (key) => secretStorage.getItem(key),
        set: async (key, value) => secretStorage.setItem(key, value),
        delete: async (key) => secretStorage.removeItem(key),
      },
      crypto: {
        ...cryptography,
        // Web Crypto has no MD5. Only PJLink uses it, and in hexadecimal.
        computeDigest: async (algorithm, text, encoding) =>
          algorithm === "MD5" ? bytesToHex(md5(text)) : cryptography.computeDigest(algorithm, text, encoding),
      },
      // Desktop browsers have no share sheet.
      shareText: (text) => navigator.clipboard.writeText(text),
      playHaptic() {},
      setKeepAwake() {},
      setAppearance() {},
      getLanguageTags: () => [...navigator.languages],
      appVersion: appConfig.expo.version,
    },
  };
}
