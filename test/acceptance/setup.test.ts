import { startTestObs } from "../support/testObs";
import { defineObsSetupChecks } from "./obsSetupChecks";

defineObsSetupChecks(startTestObs);
