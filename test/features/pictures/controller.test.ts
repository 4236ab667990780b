import { expect, it, vi } from "vitest";
import { createPictureController } from "../../../src/features/pictures/controller";
import { createScriptedConnection } from "../../support/scriptedObs";

const PICTURE = { imageData: "data:image/jpeg;base64,AAAA" };

async function connect() {
  const { obs, socket } = createScriptedConnection();
  const pictures = createPictureController(obs);
  await socket.accept();
  const getCaptures = () => socket.findRequests("GetSourceScreenshot");

  /** Answers every screenshot for `durationMs`, and returns the captured source names. */
  async function answerCaptures(durationMs) {
    const answered = [];
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10) {
      await vi.advanceTimersByTimeAsync(10);
      for (const capture of getCaptures().slice(answered.length)) {
        answered.push(capture.requestData.sourceName);
        await socket.respond(capture, PICTURE);
      }
    }
    return answered;
  }
  return { pictures, socket, getCaptures, answerCaptures };
}

it("keeps one screenshot in flight, the monitor before thumbnails", async () => {
  const { pictures, getCaptures } = await connect();
  pictures.watch({ sourceName: "Wide", width: 256, intervalMs: 8000, isBackground: true });
  pictures.watch({ sourceName: "Sermon", width: 640, intervalMs: 1000 });

  await vi.advanceTimersByTimeAsync(3000);

  expect(getCaptures().map(({ requestData }) => requestData.sourceName)).toEqual(["Sermon"]);
});

it("serves two consumers of a source with one capture each second", async () => {
  const { pictures, answerCaptures } = await connect();
  pictures.watch({ sourceName: "Sermon", width: 160, intervalMs: 2000 });
  pictures.watch({ sourceName: "Sermon", width: 640, intervalMs: 1000 });

  expect(await answerCaptures(2900)).toEqual(["Sermon", "Sermon", "Sermon"]);
});

it("refreshes one thumbnail a second after the first fill, whatever the tile count", async () => {
  const { pictures, answerCaptures } = await connect();
  for (let index = 0; index < 30; index += 1) {
    pictures.watch({ sourceName: `Scene ${index}`, width: 256, intervalMs: 2000, isBackground: true });
  }

  expect(await answerCaptures(6500)).toHaveLength(30 + 5);
});

it("ignores image data that is not a data URI", async () => {
  const { pictures, socket, getCaptures } = await connect();
  pictures.watch({ sourceName: "Sermon", width: 640, intervalMs: 1000 });
  await vi.advanceTimersByTimeAsync(0);

  await socket.respond(getCaptures()[0], { imageData: "http://127.0.0.1/picture.jpg" });

  expect(pictures.store.getState().uris.size).toBe(0);
});
