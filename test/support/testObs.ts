import { startFakeObs, type FakeObs, type FakeObsOptions } from "../../dev/fakes/obs/fakeObs";
import { registerCleanup } from "./cleanup";

export const OBS_PASSWORD = "pässword 123";

/** A stand-in OBS with the scenes Welcome (on program), Wide and Sermon, stopped after the test. */
export async function startTestObs(options: FakeObsOptions = {}) {
  const obs = await startFakeObs({ password: OBS_PASSWORD, ...options });
  registerCleanup(obs.stop);
  return obs;
}

/** The data of each request of one type that the stand-in has received. */
export function getRequests(obs: FakeObs, requestType: string) {
  return obs.requests
    .filter((request) => request.requestType === requestType)
    .map(({ requestData }) => requestData);
}

/** Works on the stand-in and on real OBS. */
export async function getProgramScene(obs: Pick<FakeObs, "execute">) {
  return (await obs.execute("GetSceneList")).currentProgramSceneName;
}
