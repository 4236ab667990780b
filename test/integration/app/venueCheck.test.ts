import { defineObsVenueChecks } from "../../acceptance/obsVenueChecks";
import { startRealObs } from "../../support/realObs";

defineObsVenueChecks(startRealObs);
