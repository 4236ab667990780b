import { expo } from "../../app.json";

test("a release build may use cleartext on the local network", () => {
  expect(expo.plugins).toContainEqual(["expo-build-properties", { android: { usesCleartextTraffic: true } }]);
  expect(expo.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
});

test("the only declared Android permission is the one that the app requests", () => {
  expect(expo.android.permissions).toEqual(["android.permission.ACCESS_LOCAL_NETWORK"]);
});

test("the app opens its own links and those of OBS", () => {
  expect(expo.scheme).toEqual(["boothless", "obsws"]);
});
