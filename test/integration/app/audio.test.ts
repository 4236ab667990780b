import { defineObsAudioChecks } from "../../acceptance/obsAudioChecks";
import { startRealObs } from "../../support/realObs";

defineObsAudioChecks(startRealObs);
