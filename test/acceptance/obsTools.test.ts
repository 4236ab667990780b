import { startFakeToolsObs } from "../support/toolsObs";
import { defineObsPlaybackToolChecks } from "./obsPlaybackToolChecks";
import { defineObsSceneToolChecks } from "./obsSceneToolChecks";

defineObsSceneToolChecks(startFakeToolsObs);
defineObsPlaybackToolChecks(startFakeToolsObs);
