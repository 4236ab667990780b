import { defineObsSetupChecks } from "../../acceptance/obsSetupChecks";
import { startRealObs } from "../../support/realObs";

defineObsSetupChecks(startRealObs);
