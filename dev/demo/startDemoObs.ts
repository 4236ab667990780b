import { startFakeObs, type FakeObs } from "../fakes/obs/fakeObs";
import type { Picture } from "../fakes/obs/renderPicture";
import type { FakeSceneItem } from "../fakes/obs/sceneItems";
import { addDemoAudio } from "./addDemoAudio";
import { DEMO_OBS_PASSWORD, DEMO_PORTS } from "./addresses";

const SCENE_PICTURES: Record<string, Picture> = {
  Welcome: { lines: ["Welcome"], colors: ["#eaa04e", "#a8432f"] },
  Wide: { left: 0, top: 0, width: 1920 },
  Sermon: { left: 690, top: 490, width: 540 },
  Worship: { left: 90, top: 470, width: 660 },
  Lyrics: { lines: ["Amazing grace,", "how sweet the sound"], colors: ["#24427a", "#4b2a6b"] },
  Notices: { lines: ["This week"], colors: ["#1f5c55", "#16323c"] },
};

const SCENE_ITEMS: Record<string, FakeSceneItem[]> = {
  Welcome: [{ sourceName: "Playback" }, { sourceName: "Welcome slide" }],
  Wide: [{ sourceName: "Logo" }, { sourceName: "Wide camera" }],
  Sermon: [
    { sourceName: "Logo" },
    { sourceName: "Lower third", members: [{ sourceName: "Speaker name" }, { sourceName: "Name plate" }] },
    { sourceName: "Bible verse", isHidden: true },
    { sourceName: "Pulpit camera" },
  ],
  Worship: [{ sourceName: "Lyrics", isHidden: true }, { sourceName: "Band camera" }],
  Lyrics: [{ sourceName: "Slides" }],
  Notices: [{ sourceName: "Slides" }],
};

export async function startDemoObs(host: string): Promise<FakeObs> {
  const sceneNames = Object.keys(SCENE_PICTURES);
  const obs = await startFakeObs({
    host,
    port: DEMO_PORTS.obs,
    password: DEMO_OBS_PASSWORD,
    sceneNames,
    sceneItems: SCENE_ITEMS,
    collectionName: "Sunday service",
    otherCollections: {
      Wedding: { sceneNames: ["Aisle", "Vows"] },
      Concert: { sceneNames: ["Stage", "Interval"] },
    },
  });
  ["Swipe", "Luma Wipe"].forEach(obs.scenes.transitions.addTransition);
  for (const [sceneName, picture] of Object.entries(SCENE_PICTURES))
    obs.pictures.setPicture(sceneName, () => picture);
  await obs.execute("SetCurrentProgramScene", { sceneName: "Sermon" });
  // The first picture of the stage takes a second to draw; later ones are crops of it.
  await obs.execute("GetSourceScreenshot", { sourceName: "Wide", imageFormat: "jpeg", imageWidth: 16 });
  await addDemoAudio(obs);
  return obs;
}
