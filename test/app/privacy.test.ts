import { once } from "node:events";
import { get } from "node:http";
import { json } from "node:stream/consumers";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { longPress, openVenue, press } from "../support/app";
import { createFilter } from "../support/audio";
import { registerCleanup } from "../support/cleanup";
import { startFullVenue } from "../support/fullVenue";
import { getProgramScene } from "../support/testObs";
import { buildSlideFields, startTestProPresenter, TEST_SONG } from "../support/testSlides";
import { findVerdict } from "../support/venueCheck";
import { waitUntil } from "../support/waitUntil";

const NETWORK_GLOBALS = ["fetch", "WebSocket", "XMLHttpRequest"];

/** Replaces each network global for one test, and returns the names of those that get called. */
function recordNetworkGlobalCalls() {
  const calledNames: string[] = [];
  for (const name of NETWORK_GLOBALS) {
    const descriptor = Object.getOwnPropertyDescriptor(globalThis, name);
    function rejectCall() {
      calledNames.push(name);
      throw new Error(`The app called the global ${name}`);
    }
    Object.defineProperty(globalThis, name, { configurable: true, writable: true, value: rejectCall });
    registerCleanup(() =>
      descriptor ? Object.defineProperty(globalThis, name, descriptor) : delete globalThis[name],
    );
  }
  return calledNames;
}

async function readSocketPort(openLp) {
  const [response] = await once(get(`http://127.0.0.1:${openLp.port}/api/v2/core/system`), "response");
  return (await json(response)).websocket_port;
}

function listImageUris() {
  return screen.UNSAFE_queryAllByType(Image).flatMap(({ props }) => props.source?.uri ?? []);
}

/** Finds and presses in one tick, because a sheet replaces its header when its content has loaded. */
async function closeSheet(buttonName: string) {
  await waitFor(() => fireEvent.press(screen.getByRole("button", { name: buttonName })));
}

async function visitSheet(openerName: string | RegExp, closerName = "Done") {
  await press(openerName);
  await closeSheet(closerName);
}

async function tourControl({ obs }) {
  await press("Scene Sermon");
  await waitUntil(async () => expect(await getProgramScene(obs)).toBe("Sermon"));
  await press("Scene Welcome");
  await visitSheet("Program picture, Welcome", "Close");
  for (const title of ["Sources", "Media", "Transition style", "Hide scenes", "Scene collection"]) {
    await press("Tools");
    await visitSheet(title);
  }
}

async function tourOutput() {
  await press("Output", "tab");
  await press("Pre-service check");
  await findVerdict("Ready for the service");
  await closeSheet("Done");
  await visitSheet(/^More outputs/);
  await press("Start recording");
  await press("Record now");
  await screen.findByRole("button", { name: "Stop recording" });
}

async function tourAudio() {
  await press("Audio", "tab");
  await press("Mute Pulpit Mic", "switch");
  await press(/^Pulpit Mic, 1 filter/);
  await press(/^Boost/, "switch");
  await closeSheet("Done");
  await visitSheet("Edit visibility");
}

async function tourCameras({ camera }) {
  await press("Cameras", "tab");
  await press("Preset 1, Unnamed");
  await waitUntil(() => expect(camera.messages).toContain("81 01 04 3F 02 00 FF"));
  await visitSheet("More for Centre");
  await longPress(/^Preset 2,/);
  await closeSheet("Cancel");
  await longPress(/^Position 1,/);
  await closeSheet("Cancel");
}

async function tourSlides({ openLp }) {
  await press("Slides", "tab");
  await press("Next");
  await waitUntil(() => expect(openLp.state.slideIndex).toBe(1));
  await press("Service");
  await press(/^Pictures/);
  await screen.findByRole("button", { name: /^Slide 2, second.png/ });
}

async function tourProjectors({ projector }) {
  await press("Projectors", "tab");
  await press("Mute, Front");
  await waitUntil(() => expect(projector.commands).toContain("AVMT 31"));
  await press("Manage projectors");
  await visitSheet(/^Front, 127/, "Cancel");
  await closeSheet("Done");
}

async function tourSettings() {
  await press("Settings", "tab");
  await press(/^Keep screen awake/, "switch");
  await press(/^Cameras,/);
  await press(/^Centre/);
  await press("Test camera");
  await screen.findByText("The camera answered");
  await closeSheet("Cancel");
  await closeSheet("Done");
  await visitSheet(/^Slides,/, "Cancel");
  await visitSheet(/^Share venue/);
  await press(/^Cues/);
  await visitSheet("Add cue", "Cancel");
  await closeSheet("Done");
}

test("a full tour of the app contacts only the venue's own devices", async () => {
  const venue = await startFullVenue();
  const { obs, camera, openLp, projector } = venue;
  await createFilter(obs, "Pulpit Mic", "Boost");
  const openLpSocketPort = await readSocketPort(openLp);
  const calledGlobalNames = recordNetworkGlobalCalls();
  const { device } = await openVenue(venue.venueOptions);
  const imageUris: string[] = [];

  for (const tour of [
    tourControl,
    tourOutput,
    tourAudio,
    tourCameras,
    tourSlides,
    tourProjectors,
    tourSettings,
  ]) {
    await tour(venue);
    imageUris.push(...listImageUris());
  }

  const devicePorts = [obs.port, camera.port, openLp.port, openLpSocketPort, projector.port];
  expect(new Set(device.log.destinations.map(({ host, port }) => `${host}:${port}`))).toEqual(
    new Set(devicePorts.map((port) => `127.0.0.1:${port}`)),
  );
  expect(calledGlobalNames).toEqual([]);
  const allowedUri = new RegExp(`^(data:|http://127\\.0\\.0\\.1:${openLp.port}/)`);
  expect(imageUris.length).toBeGreaterThan(0);
  expect(imageUris.filter((uri) => !allowedUri.test(uri))).toEqual([]);
});

test("ProPresenter's slide pictures load from the slide server", async () => {
  // Only a slide without text has a picture.
  const document = { ...TEST_SONG, groups: { ...TEST_SONG.groups, Bridge: [{ text: "" }] } };
  const proPresenter = await startTestProPresenter({ playlist: [{ document, arrangement: "Full" }] });
  await openVenue({ profile: buildSlideFields(proPresenter), tab: "Slides" });
  const listRemoteUris = () => listImageUris().filter((uri) => !uri.startsWith("data:"));

  await waitUntil(() => expect(listRemoteUris().length).toBeGreaterThan(0));

  const origins = listRemoteUris().map((uri) => new URL(uri).origin);
  expect(new Set(origins)).toEqual(new Set([`http://127.0.0.1:${proPresenter.port}`]));
});
