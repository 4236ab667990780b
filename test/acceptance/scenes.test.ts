import { startTestObs } from "../support/testObs";
import { defineObsSceneChecks } from "./obsSceneChecks";

defineObsSceneChecks(startTestObs);
