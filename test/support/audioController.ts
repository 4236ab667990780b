import { createAudioController } from "../../src/features/audio/controller";
import { createObsConnection } from "../../src/features/connection/obsConnection";
import { saveProfile } from "../../src/features/profiles/storage";
import { createDeviceStatusStore } from "../../src/shared/deviceStatus";
import { buildProfile } from "./builders";
import { registerCleanup } from "./cleanup";
import { createTestDevice } from "./testDevice";
import { OBS_PASSWORD } from "./testObs";
import { waitUntil } from "./waitUntil";

/** An audio controller that is connected to `port` and has loaded its inputs. */
export async function connectAudioController({ port }) {
  const { platform, database } = await createTestDevice();
  const profileId = await saveProfile(database, buildProfile());
  const obs = createObsConnection(platform, createDeviceStatusStore());
  registerCleanup(obs.dispose);
  const audio = createAudioController({ obs, profileId, services: { database } });
  obs.connect({ host: "127.0.0.1", port, password: OBS_PASSWORD });
  await waitUntil(() => {
    if (!audio.store.getState().isCurrent) throw new Error("The audio inputs have not loaded");
  });
  return { audio, database, profileId };
}
