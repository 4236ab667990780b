import { screen } from "@testing-library/react-native";
import { listCameras } from "../../src/features/cameras/storage";
import { longPress, openVenue, press, typeText } from "../support/app";
import { openCamerasTab } from "../support/cameraTab";
import { startTestCamera } from "../support/testCamera";
import { startTestObs } from "../support/testObs";
import { waitUntil } from "../support/waitUntil";

const CAMERA_INPUT = { inputName: "PTZ 1", inputKind: "v4l2_input", sceneName: "Sermon" };

async function openWithCamera(fakeOptions = {}, cameraOverrides = {}) {
  const camera = await startTestCamera(fakeOptions);
  const obs = await startTestObs({ inputs: [CAMERA_INPUT] });
  return { camera, ...(await openCamerasTab([{ port: camera.port, ...cameraOverrides }], { obs })) };
}

test("a saved position brings the camera back", async () => {
  const pose = { pan: -1200, tilt: -300, zoom: 9000 };
  const { camera } = await openWithCamera({ pose, nibbleCounts: [5, 4] });
  await longPress("Position 2, Empty");
  await typeText("Name", "Guest");
  await press("Save");
  await screen.findByRole("button", { name: "Position 2, Guest" });
  camera.moveTo({ pan: 0, tilt: 0, zoom: 0 });

  await press("Position 2, Guest");

  await waitUntil(() => expect(camera.getPose()).toEqual(pose));
});

test("the menu leads to renaming a preset, which leaves the camera's shot alone", async () => {
  const { camera } = await openWithCamera();
  await press("More for Centre");
  await press("Store or rename a preset");
  await press("Preset 5");

  await typeText("Name", "Choir");
  await press("Rename only");

  expect(await screen.findByRole("button", { name: "Preset 5, Choir" })).toBeOnTheScreen();
  expect(camera.memory.presets.size).toBe(0);
});

test("a store that gets no reply shows the toast and keeps the typed name", async () => {
  const { device, profileId } = await openWithCamera({ replyStyle: "silent" });
  await longPress("Preset 3, Unnamed");
  await typeText("Name", "Pulpit");

  await press("Store");
  await press("Store shot");

  expect(await screen.findByText("Camera not responding")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pulpit");
  expect(await listCameras(device.database, profileId)).toMatchObject([{ presets: [] }]);
});

test("presets work while OBS is not connected", async () => {
  const { camera, obs } = await openWithCamera();
  await obs.stop();
  await screen.findAllByText(/^Reconnecting/);

  await press("Preset 12, Unnamed");

  await waitUntil(() => expect(camera.messages).toEqual(["81 01 04 3F 02 0B FF"]));
});

test("a camera without a source shows the program picture", async () => {
  await openWithCamera();

  expect(await screen.findByRole("img", { name: "Program picture, Welcome" })).toBeOnTheScreen();
});

test("a source linked in the editor is shown, and marked once it is on program", async () => {
  const { obs } = await openWithCamera();
  await press("More for Centre");
  await press(/^Edit camera/);
  await press("OBS source, None");
  await press("PTZ 1");
  await screen.findByRole("button", { name: "OBS source, PTZ 1" });
  await press("Save");
  await screen.findByRole("img", { name: "Picture from Centre" });
  await screen.findByTestId("picture PTZ 1");

  await obs.execute("SetCurrentProgramScene", { sceneName: "Sermon" });

  expect(await screen.findByRole("img", { name: "Picture from Centre, on program" })).toBeOnTheScreen();
});

test("the link follows a rename in OBS", async () => {
  const { obs } = await openWithCamera({}, { sourceName: "PTZ 1" });

  await obs.execute("SetInputName", { inputName: "PTZ 1", newInputName: "Stage PTZ" });

  expect(await screen.findByTestId("picture Stage PTZ")).toBeOnTheScreen();
});

test("Test camera confirms a raw camera without moving it, and the numbering follows the transport", async () => {
  const camera = await startTestCamera({ transport: "rawUdp" });
  const { device, profileId } = await openVenue({ tab: "Cameras" });
  await press("Add a camera");
  await typeText("Name", "Side");
  await typeText("IP address", `127.0.0.1:${camera.port}`);
  await press(/^Plain VISCA over UDP/, "radio");

  await press("Test camera");
  await screen.findByText("The camera answered");
  await press("Save");

  await screen.findByRole("radio", { name: "Side" });
  expect(camera.messages).toEqual(["81 09 04 00 FF"]);
  expect(await listCameras(device.database, profileId)).toMatchObject([
    { transport: "rawUdp", port: camera.port, firstPresetNumber: 1 },
  ]);
});

test("deleting the last camera returns to the empty state", async () => {
  await openWithCamera();
  await press("More for Centre");
  await press(/^Edit camera/);

  await press("Delete camera");
  await press("Delete");

  expect(await screen.findByRole("heading", { name: "No cameras yet" })).toBeOnTheScreen();
});

test("the list in Settings deletes one camera and keeps the other", async () => {
  const camera = await startTestCamera();
  const { device, profileId } = await openCamerasTab([
    { port: camera.port },
    { name: "Balcony", port: camera.port },
  ]);
  await press("Settings", "tab");
  await press(/^Cameras, /);

  await press("Delete Balcony");
  await press("Delete");

  await waitUntil(async () =>
    expect(await listCameras(device.database, profileId)).toMatchObject([{ name: "Centre" }]),
  );
});

test("the last of eight cameras can be selected and controlled", async () => {
  const [firstCamera, lastCamera] = [await startTestCamera(), await startTestCamera()];
  const others = Array.from({ length: 7 }, (_, index) => ({
    name: `Camera ${index + 1}`,
    port: firstCamera.port,
  }));
  await openCamerasTab([...others, { name: "Camera 8", port: lastCamera.port }]);

  await press("Camera 8", "radio");
  await screen.findByRole("radio", { name: "Camera 8", checked: true });
  await press("Preset 1, Unnamed");

  await waitUntil(() => expect(lastCamera.messages).toEqual(["81 01 04 3F 02 00 FF"]));
  expect(firstCamera.messages).toEqual([]);
});
