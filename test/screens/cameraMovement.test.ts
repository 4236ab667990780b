import { fireEvent, screen } from "@testing-library/react-native";
import { listCameras } from "../../src/features/cameras/storage";
import { press } from "../support/app";
import { beginGesture, dragJoystickRight, openCamerasTab } from "../support/cameraTab";
import { startTestCamera } from "../support/testCamera";
import { waitUntil } from "../support/waitUntil";

async function startPanningAndZooming() {
  const camera = await startTestCamera();
  const otherCamera = await startTestCamera();
  const venue = await openCamerasTab([{ port: camera.port }, { name: "Balcony", port: otherCamera.port }]);
  const gestures = [await dragJoystickRight(), await beginGesture("zoom increase")];
  await waitUntil(() => expect(camera.getVelocity()).toEqual({ pan: 12, tilt: 0, zoom: 5, focus: 0 }));
  return { ...venue, camera, otherCamera, gestures };
}

function performAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), "accessibilityAction", { nativeEvent: { actionName } });
}

test.each([
  ["release", ({ gestures }) => gestures.forEach((gesture) => gesture.release())],
  ["gesture cancel", ({ gestures }) => gestures.forEach((gesture) => gesture.cancel())],
  ["camera change", () => press("Balcony", "radio")],
  ["tab change", () => press("Control", "tab")],
  ["opening the menu", () => press("More for Centre")],
  ["the app becoming inactive", ({ device }) => device.setLifecycle("inactive")],
  ["backgrounding", ({ device }) => device.setLifecycle("background")],
  ["leaving the venue", () => press("Venues")],
  ["unmount", ({ unmount }) => unmount()],
])("every axis stops on %s, although two stops are lost", async (_name, interrupt) => {
  const context = await startPanningAndZooming();
  context.camera.quirks.droppedStopCount = 2;

  await interrupt(context);

  await waitUntil(() => expect(context.camera.isMoving()).toBe(false));
  expect(context.otherCamera.messages).toEqual([]);
});

test("a finger that stays down through a tab change does not restart the camera", async () => {
  const { camera, gestures } = await startPanningAndZooming();
  await press("Control", "tab");
  await waitUntil(() => expect(camera.isMoving()).toBe(false));

  gestures[0].drag();
  await press("Cameras", "tab");
  await press("Preset 1, Unnamed");

  await waitUntil(() => expect(camera.messages).toContain("81 01 04 3F 02 00 FF"));
  expect(camera.messages.filter((message) => message.endsWith("02 03 FF"))).toHaveLength(1);
});

test("a stop that was lost with the Wi-Fi is sent when the Wi-Fi returns", async () => {
  const { camera, device } = await startPanningAndZooming();
  device.setWifi(false);
  await screen.findByText("Camera not responding");
  expect(camera.isMoving()).toBe(true);

  device.setWifi(true);

  await waitUntil(() => expect(camera.isMoving()).toBe(false));
});

test("a screen reader action tilts the camera by one step", async () => {
  const camera = await startTestCamera();
  await openCamerasTab([{ port: camera.port }]);
  await waitUntil(() => expect(camera.packets).toHaveLength(1));

  performAction("Pan and tilt", "up");

  await waitUntil(() =>
    expect(camera.messages.slice(0, 2)).toEqual(["81 01 06 01 01 05 03 01 FF", "81 01 06 01 01 01 03 03 FF"]),
  );
});

test("the speed slider is saved, and caps the joystick", async () => {
  const camera = await startTestCamera();
  const { device, profileId } = await openCamerasTab([{ port: camera.port }]);

  performAction("Speed", "decrement");
  await waitUntil(async () =>
    expect(await listCameras(device.database, profileId)).toMatchObject([{ panSpeed: 11 }]),
  );
  await dragJoystickRight();

  await waitUntil(() => expect(camera.getVelocity().pan).toBe(11));
});

test("Near moves the focus while it is held in manual mode", async () => {
  const camera = await startTestCamera();
  await openCamerasTab([{ port: camera.port }]);
  await press("More for Centre");
  await screen.findByRole("radio", { name: "Auto", checked: true });
  await press("Manual", "radio");
  await waitUntil(() => expect(camera.memory.focusMode).toBe("manual"));

  const gesture = await beginGesture("focus decrease");
  await waitUntil(() => expect(camera.getVelocity().focus).toBe(-3));
  gesture.release();

  await waitUntil(() => expect(camera.isMoving()).toBe(false));
});
