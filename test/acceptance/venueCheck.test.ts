import { startTestObs } from "../support/testObs";
import { defineObsVenueChecks } from "./obsVenueChecks";

defineObsVenueChecks(startTestObs);
