import { writeCamera } from "../../src/features/cameras/storage";
import { saveProjector } from "../../src/features/projectors/storage";
import { addAudioInputs } from "./audio";
import { buildCamera, startTestCamera } from "./testCamera";
import { startTestObs } from "./testObs";
import { buildProjector, createProjectorSeed, startTestProjector } from "./testProjector";
import { buildSlideFields, startTestOpenLp } from "./testSlides";

/**
 * One working stand-in of each kind: OBS with the input "Pulpit Mic", the camera "Centre", OpenLP and the
 * projector "Front". `venueOptions` saves them through `openVenue`.
 */
export async function startFullVenue() {
  const obs = await addAudioInputs(await startTestObs(), ["Pulpit Mic"]);
  const camera = await startTestCamera();
  const openLp = await startTestOpenLp();
  const projector = await startTestProjector();

  async function seed(database, profileId) {
    await database.transact((transaction) =>
      writeCamera(transaction, profileId, buildCamera({ port: camera.port })),
    );
    await createProjectorSeed({ Front: projector })(database, profileId);
  }

  return { obs, camera, openLp, projector, venueOptions: { obs, profile: buildSlideFields(openLp), seed } };
}

/** Returns a `seed` that saves a camera for each of `cameraPorts` and a projector for each of `projectorPorts`. */
export function createDeviceSeed(cameraPorts: number[], projectorPorts: number[]) {
  return async (database, profileId) => {
    for (const [index, port] of cameraPorts.entries()) {
      const camera = buildCamera({ name: `Camera ${index + 1}`, port });
      await database.transact((transaction) => writeCamera(transaction, profileId, camera));
    }
    for (const [index, port] of projectorPorts.entries()) {
      await saveProjector(database, profileId, buildProjector({ name: `Projector ${index + 1}`, port }));
    }
  };
}
