import NetInfo from "@react-native-community/netinfo";
import * as Crypto from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";
import { AppState, Linking, PermissionsAndroid, Platform, Share } from "react-native";
import { createNativePlatform } from "../../src/platform/native/createNativePlatform";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-secure-store");
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ ...jest.requireActual("expo-crypto"), digestStringAsync: jest.fn() }));
jest.mock("react-native-tcp-socket", () => ({}));

beforeEach(() => jest.clearAllMocks());

describe("network", () => {
  test("NetInfo's internet probe is off before the first subscription", () => {
    createNativePlatform();

    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
    expect(NetInfo.addEventListener).not.toHaveBeenCalled();
  });

  test.each([
    ["wifi", true],
    ["ethernet", true],
    ["cellular", false],
    ["none", false],
  ])("connection type %s gives isOnLocalNetwork %s", (type, isOnLocalNetwork) => {
    const listener = jest.fn();
    createNativePlatform().network.subscribe(listener);

    NetInfo.addEventListener.mock.calls[0][0]({ type, details: { ipAddress: "127.0.0.2" } });

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isOnLocalNetwork }));
  });
});

test("the lifecycle follows AppState", () => {
  const listener = jest.fn();
  createNativePlatform().lifecycle.subscribe(listener);

  ["inactive", "background", "active"].forEach((state) => AppState.addEventListener.mock.calls[0][1](state));

  expect(listener.mock.calls.flat()).toEqual(["inactive", "background", "active"]);
});

test("secrets stay on this device", async () => {
  await createNativePlatform().secrets.set("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test("queries reach boothless.db with bound parameters", async () => {
  const getAllAsync = jest.fn();
  openDatabaseAsync.mockResolvedValue({ getAllAsync });

  await (await createNativePlatform().openDatabase()).query("SELECT ?", ["text"]);

  expect(openDatabaseAsync).toHaveBeenCalledWith("boothless.db");
  expect(getAllAsync).toHaveBeenCalledWith("SELECT ?", ["text"]);
});

test("digests use the requested algorithm and encoding", async () => {
  await createNativePlatform().crypto.computeDigest("SHA-256", "text", "base64");

  expect(Crypto.digestStringAsync).toHaveBeenCalledWith("SHA-256", "text", { encoding: "base64" });
});

test("text goes to the share sheet as its message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await createNativePlatform().shareText("text");

  expect(share).toHaveBeenCalledWith({ message: "text" });
});

describe("incoming links", () => {
  beforeEach(() => {
    Linking.getInitialURL.mockResolvedValue("obsws://launch");
    Linking.addEventListener.mockReturnValue({ remove() {} });
  });

  test("the launch URL reaches only the first listener that is still subscribed", async () => {
    const { incomingLinks } = createNativePlatform();
    const listeners = [jest.fn(), jest.fn(), jest.fn()];

    const [unsubscribeFirst] = listeners.map((listener) => incomingLinks.subscribe(listener));
    unsubscribeFirst();
    await Linking.getInitialURL();

    expect(listeners.map((listener) => listener.mock.calls.flat())).toEqual([[], ["obsws://launch"], []]);
  });

  test("a URL that arrives later reaches the listener", () => {
    const listener = jest.fn();
    createNativePlatform().incomingLinks.subscribe(listener);

    Linking.addEventListener.mock.calls[0][1]({ url: "obsws://later" });

    expect(listener).toHaveBeenCalledWith("obsws://later");
  });
});

describe("local-network permission", () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ["android", 37, false],
    ["android", 36, true],
    ["ios", 37, true],
  ])("a user who would deny it on %s %i gives %s", async (operatingSystem, version, isGranted) => {
    jest.replaceProperty(Platform, "OS", operatingSystem);
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");

    expect(await createNativePlatform().localNetworkPermission.request()).toBe(isGranted);
  });
});
