import { startFakeOpenLp } from "../../dev/fakes/openlp/fakeOpenLp";
import type { OpenLpItem } from "../../dev/fakes/openlp/service";
import { startFakeProPresenter } from "../../dev/fakes/propresenter/fakeProPresenter";
import { registerCleanup } from "./cleanup";

export const OPENLP_PASSWORD = "slides-123";
export const PICTURE_BASE64 =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

/** The service that both the stand-in and real OpenLP load. */
export const TEST_SERVICE: OpenLpItem[] = [
  {
    title: "Amazing Grace",
    plugin: "songs",
    slides: [
      { tag: "V1", text: "Amazing grace\nHow sweet the sound" },
      { tag: "C1", text: "Praise God" },
      { tag: "V2", text: "Through many dangers" },
      { tag: "C1", text: "Praise God" },
      { tag: "V3", text: "The Lord has promised" },
    ],
  },
  { title: "Notices", plugin: "custom", slides: [{ text: "Tea & café" }, { text: "Choir on Tuesday" }] },
  {
    title: "Pictures",
    plugin: "images",
    slides: ["first.png", "second.png"].map((text) => ({
      text,
      image: `data:image/png;base64,${PICTURE_BASE64}`,
    })),
  },
];

export const TEST_SONG = {
  name: "Amazing Grace",
  groups: {
    Verse: [{ text: "Verse one" }, { text: "Verse two" }],
    Chorus: [{ text: "Chorus" }],
    Bridge: [{ text: "Bridge" }],
  },
  arrangements: { Full: ["Chorus", "Verse", "Chorus", "Bridge"], Short: ["Bridge", "Chorus"] },
  libraryArrangement: "Short",
};

/** A stand-in OpenLP with the first item of TEST_SERVICE live, stopped after the test. */
export async function startTestOpenLp(options = {}) {
  const openLp = await startFakeOpenLp({ items: TEST_SERVICE, ...options });
  registerCleanup(openLp.stop);
  return openLp;
}

/** A stand-in ProPresenter with TEST_SONG live in its Full arrangement, stopped after the test. */
export async function startTestProPresenter(options = {}) {
  const proPresenter = await startFakeProPresenter({
    playlist: [{ document: TEST_SONG, arrangement: "Full" }],
    ...options,
  });
  registerCleanup(proPresenter.stop);
  return proPresenter;
}

/** The profile fields that point at `server`. */
export function buildSlideFields(server, overrides = {}) {
  return { slideHost: "127.0.0.1", slidePort: server.port, ...overrides };
}

export function countRequests(server, pathSuffix: string) {
  return server.requests.filter(({ path }) => path.endsWith(pathSuffix)).length;
}
