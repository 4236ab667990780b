import { inject } from "vitest";
import { connectOperator } from "./obsOperator";
import { startRealObs } from "./realObs";
import { startTestObs } from "./testObs";

/** A contract test runs twice: on the stand-in in `npm test`, and on the real program in the integration suite. */
export function isRealPeer() {
  return inject("peer") === "real";
}

export async function startContractObs() {
  const { port } = await (isRealPeer() ? startRealObs() : startTestObs());
  return { port, ...(await connectOperator(port)) };
}
