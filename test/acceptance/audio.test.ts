import { startTestObs } from "../support/testObs";
import { defineObsAudioChecks } from "./obsAudioChecks";

defineObsAudioChecks(startTestObs);
