import { defineObsCueChecks } from "../../acceptance/obsCueChecks";
import { startRealObs } from "../../support/realObs";

defineObsCueChecks(startRealObs);
