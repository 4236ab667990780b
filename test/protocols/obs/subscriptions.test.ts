import { expect, it } from "vitest";
import { EventSubscription, OpCode } from "../../../src/protocols/obs/constants";
import { createScriptedConnection } from "../../support/scriptedObs";

it("sends the next Reidentify only after OBS has confirmed the previous one", async () => {
  const { obs, socket } = createScriptedConnection();
  await socket.accept();
  const listMeterFlags = () =>
    socket.sent
      .filter(({ op }) => op === OpCode.reidentify)
      .map(({ d }) => Boolean(d.eventSubscriptions & EventSubscription.inputVolumeMeters));

  const unsubscribe = obs.subscribeToMeters();
  unsubscribe();
  expect(listMeterFlags()).toEqual([true]);
  await socket.receive(OpCode.identified, { negotiatedRpcVersion: 1 });

  expect(listMeterFlags()).toEqual([true, false]);
});
