import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import { Appearance, Share } from "react-native";
import type { DevicePlatform } from "../types";
import { cryptography } from "./cryptography";
import { playHaptic } from "./haptics";
import { sendHttpRequest } from "./http";
import { createIncomingLinks } from "./incomingLinks";
import { setKeepAwake } from "./keepAwake";
import { lifecycleMonitor } from "./lifecycleMonitor";
import { localNetworkPermission } from "./localNetworkPermission";
import { createNetworkMonitor } from "./networkMonitor";
import { secretStore } from "./secretStore";
import { openSqlite } from "./sqlite";
import { connectTcp } from "./tcp";
import { bindUdp } from "./udp";
import { openWebSocket } from "./webSocket";

export function createNativePlatform(): DevicePlatform {
  return {
    sockets: {
      openWebSocket: (url, handlers) => openWebSocket(WebSocket, url, handlers),
      sendHttpRequest: (request) => sendHttpRequest(fetch, request),
      connectTcp,
      bindUdp,
    },
    openDatabase: () => openSqlite("boothless.db"),
    secrets: secretStore,
    crypto: cryptography,
    network: createNetworkMonitor(),
    lifecycle: lifecycleMonitor,
    localNetworkPermission,
    incomingLinks: createIncomingLinks(),
    async shareText(message) {
      await Share.share({ message });
    },
    playHaptic,
    setKeepAwake,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    appVersion: Constants.expoConfig?.version ?? "",
  };
}
