import { launchRealObs, type RealObsOptions } from "../../dev/programs/realObs";
import { registerCleanup } from "./cleanup";
import { OBS_PASSWORD } from "./testObs";

/** Real OBS Studio with the stand-in's default scenes, killed after the test. */
export function startRealObs(options: Partial<RealObsOptions> = {}) {
  const { sceneNames = ["Welcome", "Wide", "Sermon"] } = options;
  return launchRealObs(registerCleanup, { ...options, password: OBS_PASSWORD, sceneNames });
}
