import { startRealToolsObs } from "../../support/toolsObs";
import { defineObsPlaybackToolChecks } from "../../acceptance/obsPlaybackToolChecks";
import { defineObsSceneToolChecks } from "../../acceptance/obsSceneToolChecks";

defineObsSceneToolChecks(startRealToolsObs);
defineObsPlaybackToolChecks(startRealToolsObs);
