import { screen } from "@testing-library/react-native";
import { listCameras } from "../../src/features/cameras/storage";
import { MAX_HTTP_BODY_BYTE_COUNT } from "../../src/platform/sockets";
import { findLiveSlide, openSlides } from "../acceptance/openLpChecks";
import { longPress, openVenue, press } from "../support/app";
import { openCamerasTab } from "../support/cameraTab";
import { startTestCamera } from "../support/testCamera";
import { createProjectorSeed, startTestProjector } from "../support/testProjector";
import { startTestOpenLp, startTestProPresenter } from "../support/testSlides";

test("a malformed camera position shows a message and is not saved", async () => {
  const camera = await startTestCamera({
    alterReply: (reply) => Uint8Array.of(...reply.subarray(0, -2), 0x7f, 0xff),
  });
  const { device, profileId } = await openCamerasTab([{ port: camera.port }]);
  await longPress("Position 2, Empty");

  await press("Save");

  expect(await screen.findByText(/^Camera not responding to that command/)).toBeOnTheScreen();
  expect(await listCameras(device.database, profileId)).toMatchObject([{ positions: [] }]);
});

test("an oversized projector reply is named on its card, and the other projector works", async () => {
  const front = await startTestProjector({ deviations: { alterOutput: () => "a".repeat(100_000) } });
  const rear = await startTestProjector();

  await openVenue({ tab: "Projectors", seed: createProjectorSeed({ Front: front, Rear: rear }) });

  expect(await screen.findByText("Unexpected reply")).toBeOnTheScreen();
  expect(await screen.findByText(/^Picture showing/)).toBeOnTheScreen();
});

test("an oversized OpenLP item is reported until a readable one is served", async () => {
  const openLp = await startTestOpenLp();
  const oversizedResponse = { status: 200, contentLength: MAX_HTTP_BODY_BYTE_COUNT + 1 };
  openLp.faults.responses.set("/api/v2/controller/live-items", oversizedResponse);
  await openSlides(openLp);
  await screen.findByText("Unexpected answer");

  openLp.faults.responses.clear();

  expect(await findLiveSlide(1)).toHaveTextContent(/Amazing grace/);
});

test("a truncated ProPresenter status is reported above the last slides, which are disabled", async () => {
  const proPresenter = await startTestProPresenter();
  await openSlides(proPresenter);
  await findLiveSlide(1);

  proPresenter.faults.responses.set("/v1/status/slide", { status: 200, body: '{"current":{"te' });

  expect(await screen.findByText("Unexpected answer")).toBeOnTheScreen();
  expect(await findLiveSlide(1)).toBeDisabled();
});
