import { expect, it } from "vitest";
import { ignoreFailure } from "../../src/shared/async";
import { advanceTime, openPhone, startComputer } from "./support/memoryVenue";
import { expectPhoneToMatchObs, getPhoneView, TAB_SUBSCRIPTIONS } from "./support/views";

async function openVenue() {
  const computer = await startComputer();
  const phone = await openPhone(computer);
  return { computer, obs: computer.obs, phone, session: phone.session };
}

function beginSwitch(obs, switchDurationMs: number) {
  obs.collections.timing.switchDurationMs = switchDurationMs;
  ignoreFailure(obs.execute("SetCurrentSceneCollection", { sceneCollectionName: "Wedding" }));
}

it.each([500, 4000])(
  "loads the new collection when the socket drops during a %i ms switch",
  async (durationMs) => {
    const { computer, obs, phone } = await openVenue();
    beginSwitch(obs, durationMs);
    await advanceTime(100);

    phone.link.cutSockets();
    await advanceTime(6000);

    await expectPhoneToMatchObs(phone, computer);
  },
);

it("discards the partial lists of requests that crossed the start of a switch", async () => {
  const { obs, session } = await openVenue();
  TAB_SUBSCRIPTIONS.control(session);
  TAB_SUBSCRIPTIONS.tools(session);

  beginSwitch(obs, 4000);
  await advanceTime(500);

  expect(getPhoneView(session)).toMatchObject({
    sceneNames: ["Welcome", "Wide", "Sermon"],
    isEnabled: { scenes: false },
  });
  expect(session.obsTools.media.store.getState()).toEqual({ snapshot: null, status: "stale" });
});

it("reconnects when the end of a switch is never announced, although meter events continue", async () => {
  const { computer, obs, phone, session } = await openVenue();
  TAB_SUBSCRIPTIONS.audio(session);
  await advanceTime(100);

  obs.emit("CurrentSceneCollectionChanging", { sceneCollectionName: "Sunday" });
  await advanceTime(62_000);

  await expectPhoneToMatchObs(phone, computer);
});

it("reconnects after one timeout when the link dies during a switch that the phone requested", async () => {
  const { computer, obs, phone, session } = await openVenue();
  obs.collections.timing.switchDurationMs = 4000;
  ignoreFailure(session.obsTools.collections.switchCollection("Wedding"));
  await advanceTime(500);

  phone.link.silenceSockets();
  await advanceTime(62_000);

  await expectPhoneToMatchObs(phone, computer);
});

it.each([
  ["GetSceneList", "SetCurrentProgramScene", { sceneName: "Wide" }],
  [
    "GetSourceFilterList",
    "SetSourceFilterEnabled",
    { sourceName: "Pulpit", filterName: "Gate", filterEnabled: true },
  ],
  ["GetInputList", "CreateInput", { sceneName: "Wide", inputName: "Choir", inputKind: "ffmpeg_source" }],
])("repeats a %s that timed out after %s at the computer", async (readType, requestType, requestData) => {
  const { computer, obs, phone } = await openVenue();
  obs.faults.ignoredRequestTypes.add(readType);
  await obs.execute(requestType, requestData);
  await advanceTime(1000);

  obs.faults.ignoredRequestTypes.clear();
  await advanceTime(6000);

  await expectPhoneToMatchObs(phone, computer);
});

it("shows an input whose creation event overtook the removal of its namesake", async () => {
  const { computer, obs, phone } = await openVenue();

  phone.link.getJitterMs = () => 30;
  await obs.execute("RemoveInput", { inputName: "Clip" });
  phone.link.getJitterMs = () => 0;
  await obs.execute("CreateInput", { sceneName: "Wide", inputName: "Clip", inputKind: "ffmpeg_source" });
  await advanceTime(3000);

  await expectPhoneToMatchObs(phone, computer);
});

it("discards a late read of an input whose name has passed to another input", async () => {
  const { computer, obs, phone } = await openVenue();
  await obs.execute("SetInputMute", { inputName: "Pulpit", inputMuted: true });
  await advanceTime(15);
  phone.link.getJitterMs = () => 300;
  await advanceTime(10);
  phone.link.getJitterMs = () => 0;

  await obs.execute("SetInputName", { inputName: "Pulpit", newInputName: "Lectern" });
  await obs.execute("SetInputName", { inputName: "Clip", newInputName: "Pulpit" });
  await advanceTime(1000);

  await expectPhoneToMatchObs(phone, computer);
});

it("leaves no optimistic value when an input is renamed during a write", async () => {
  const { obs, session } = await openVenue();

  ignoreFailure(session.audio.setMuted("Pulpit", true));
  await obs.execute("SetInputName", { inputName: "Pulpit", newInputName: "Lectern" });
  await advanceTime(500);

  expect(session.audio.store.getState().pending.size).toBe(0);
});

it("shows a stream as live when it was stopped and restarted while the app was in the background", async () => {
  const { obs, phone, session } = await openVenue();
  await obs.execute("StartStream");
  await advanceTime(1000);
  phone.setLifecycle("background");
  await obs.execute("StopStream");
  await advanceTime(1000);
  phone.link.cutSockets();
  await obs.execute("StartStream");
  await advanceTime(1000);

  phone.setLifecycle("active");
  await advanceTime(1000);

  expect(getPhoneView(session).stream).toBe("live");
});

it("sends nothing for a scene change that arrives in the background", async () => {
  const { obs, phone } = await openVenue();
  phone.setLifecycle("background");
  const requestCount = obs.requests.length;

  await obs.execute("SetCurrentProgramScene", { sceneName: "Wide" });
  await advanceTime(1000);

  expect(obs.requests).toHaveLength(requestCount);
});
