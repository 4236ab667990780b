import { defineOpenLpChecks } from "../../acceptance/openLpChecks";
import { startRealOpenLp } from "../../support/realOpenLp";

defineOpenLpChecks(startRealOpenLp);
