import { expect, it, vi } from "vitest";
import { selectIsReady } from "../../../src/features/connection/state";
import { ObsRequestError, ObsTimeoutError, ObsUnavailableError } from "../../../src/protocols/obs/errors";
import { createScriptedConnection } from "../../support/scriptedObs";

async function requestSwitch() {
  const { obs, socket } = createScriptedConnection();
  await socket.accept();
  const unsubscribeFromMeters = obs.subscribeToMeters();
  const outcome = obs.switchCollection("Wedding").catch((error) => error);
  await vi.advanceTimersByTimeAsync(0);
  const [request] = socket.findRequests("SetCurrentSceneCollection");
  return {
    obs,
    socket,
    request,
    outcome,
    unsubscribeFromMeters,
    isReady: () => selectIsReady(obs.store.getState()),
  };
}

it("sends nothing after the request, even before OBS announces the switch", async () => {
  const { obs, socket, request, unsubscribeFromMeters } = await requestSwitch();

  await expect(obs.request("GetSceneList")).rejects.toBeInstanceOf(ObsUnavailableError);
  unsubscribeFromMeters();
  await vi.advanceTimersByTimeAsync(59_000);

  expect(socket.sent.at(-1).d).toBe(request);
});

it("waits for earlier requests before it sends the switch", async () => {
  const { obs, socket } = createScriptedConnection();
  await socket.accept();
  void obs.request("GetSceneList");

  obs.switchCollection("Wedding").catch(() => {});
  await vi.advanceTimersByTimeAsync(100);
  expect(socket.findRequests("SetCurrentSceneCollection")).toHaveLength(0);
  await socket.respond(socket.findRequests("GetSceneList")[0]);

  expect(socket.findRequests("SetCurrentSceneCollection")).toHaveLength(1);
});

it("completes a switch that takes 59 s", async () => {
  const { socket, request, outcome, isReady } = await requestSwitch();
  await socket.emit("CurrentSceneCollectionChanging");
  await vi.advanceTimersByTimeAsync(59_000);

  await socket.emit("CurrentSceneCollectionChanged");
  await socket.respond(request);

  expect(await outcome).toBeUndefined();
  expect(isReady()).toBe(true);
});

it("stays paused after the response until OBS announces the end", async () => {
  const { socket, request, isReady } = await requestSwitch();
  await socket.emit("CurrentSceneCollectionChanging");

  await socket.respond(request);

  expect(isReady()).toBe(false);
});

it("resumes when OBS refuses the switch", async () => {
  const { socket, request, outcome, isReady } = await requestSwitch();

  await socket.respond(request, undefined, 600);

  expect(await outcome).toBeInstanceOf(ObsRequestError);
  expect(isReady()).toBe(true);
});

it("times out after 60 s without a response", async () => {
  const { socket, outcome } = await requestSwitch();
  await vi.advanceTimersByTimeAsync(1000);
  await socket.emit("CurrentSceneCollectionChanging");

  await vi.advanceTimersByTimeAsync(59_000);

  expect(await outcome).toBeInstanceOf(ObsTimeoutError);
});

it("refuses a second switch during the first", async () => {
  const { obs } = await requestSwitch();

  await expect(obs.switchCollection("Concert")).rejects.toBeInstanceOf(ObsUnavailableError);
});

it("leaves the switching state when the socket drops", async () => {
  const { obs, socket, outcome } = await requestSwitch();

  await socket.drop();

  expect(await outcome).toBeInstanceOf(ObsUnavailableError);
  expect(obs.store.getState()).toMatchObject({ status: "reconnecting", isSwitchingCollection: false });
});
