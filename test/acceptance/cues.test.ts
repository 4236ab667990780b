import { startTestObs } from "../support/testObs";
import { defineObsCueChecks } from "./obsCueChecks";

defineObsCueChecks(startTestObs);
