import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { saveSceneVisibility } from "../../src/features/scenes/storage";
import { launchApp, openVenue, press, typeText } from "../support/app";
import {
  chooseVenueAction,
  expectKeypadUntilPin,
  KEYPAD_TITLE,
  launchWithLockedVenue,
} from "../support/lock";
import { createTestDevice } from "../support/testDevice";
import { OBS_PASSWORD } from "../support/testObs";

async function openShareSheet({ hiddenSceneCount = 0 } = {}) {
  const { device, profileId } = await launchWithLockedVenue({ lockPin: null });
  for (let index = 0; index < hiddenSceneCount; index += 1) {
    await saveSceneVisibility(device.database, profileId, randomUUID(), false);
  }
  await chooseVenueAction("Share venue");
  return device;
}

test("a second phone pastes the shared message, types the password and connects", async () => {
  const sender = await openVenue({ tab: "Settings" });
  await press(/^Share venue/);
  await press("Send link");
  sender.unmount();

  await launchApp(await createTestDevice());
  await press("Paste a shared link");
  await typeText("Link", sender.device.log.sharedTexts[0]);
  await press("Next");
  await typeText("OBS password", OBS_PASSWORD);
  await press("Add");
  await press(/^Main Hall/);

  expect(await screen.findByRole("button", { name: "Scene Welcome, program" })).toBeOnTheScreen();
});

test("a locked venue shows its code only after the PIN", async () => {
  await launchWithLockedVenue();

  await chooseVenueAction("Share venue");
  await screen.findByText(KEYPAD_TITLE);
  expect(screen.queryByLabelText("QR code of Main Hall")).toBeNull();
  await expectKeypadUntilPin();

  expect(await screen.findByLabelText("QR code of Main Hall")).toBeOnTheScreen();
});

test("a venue that exceeds a QR code is shared as a link only", async () => {
  await openShareSheet({ hiddenSceneCount: 100 });

  expect(await screen.findByText("Too much for a QR code")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send link" })).toBeOnTheScreen();
});

test("a venue that the other phone would refuse gets no link", async () => {
  await openShareSheet({ hiddenSceneCount: 1500 });

  expect(await screen.findByText("Too large to share")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send link" })).toBeNull();
});

test("a share sheet that fails to open is reported", async () => {
  const device = await openShareSheet();
  device.platform.shareText = () => Promise.reject(new Error("No activity can handle the intent"));

  await press("Send link");

  expect(await screen.findByText("Could not open the share sheet. Try again.")).toBeOnTheScreen();
});
