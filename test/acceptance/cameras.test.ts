import { screen } from "@testing-library/react-native";
import { longPress, openVenue, press, typeText } from "../support/app";
import { dragJoystickRight, openCamerasTab } from "../support/cameraTab";
import { startTestCamera } from "../support/testCamera";
import { waitUntil } from "../support/waitUntil";

test("check 8: a stored preset brings the camera back after panning away", async () => {
  const storedPose = { pan: -300, tilt: 120, zoom: 4000 };
  const camera = await startTestCamera({ pose: storedPose });
  await openVenue({ tab: "Cameras" });
  await press("Add a camera");
  await typeText("Name", "Centre");
  await typeText("IP address", "127.0.0.1");
  await typeText("Port", String(camera.port));
  await press("Save");

  await longPress("Preset 3, Unnamed");
  await typeText("Name", "Pulpit");
  await press("Store");
  await press("Store shot");
  await screen.findByRole("button", { name: "Preset 3, Pulpit" });
  const gesture = await dragJoystickRight();
  await waitUntil(() => expect(camera.getPose().pan).toBeGreaterThan(storedPose.pan));
  gesture.release();
  await waitUntil(() => expect(camera.isMoving()).toBe(false));
  await press("Preset 3, Pulpit");

  await waitUntil(() => expect(camera.getPose()).toEqual(storedPose));
});

test("check 9: there are exactly 12 preset slots and 5 position slots", async () => {
  const camera = await startTestCamera();

  await openCamerasTab([{ port: camera.port }]);

  expect(screen.getAllByRole("button", { name: /^Preset \d+,/ })).toHaveLength(12);
  expect(screen.getAllByRole("button", { name: /^Position \d+,/ })).toHaveLength(5);
});
