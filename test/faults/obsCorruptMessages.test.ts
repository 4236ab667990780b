import { describe, expect, it } from "vitest";
import { ObsUnavailableError } from "../../src/protocols/obs/errors";
import { ignoreFailure } from "../../src/shared/async";
import { getRequests } from "../support/testObs";
import { CORRUPTION_NAMES, createCorruptor, FRAME_CORRUPTIONS } from "./support/corruptions";
import { advanceTime, openPhone, startComputer } from "./support/memoryVenue";
import { COMMANDS, EVENT_CAUSES, READ_FALLBACKS } from "./support/obsMessages";
import { expectPhoneToMatchObs, TAB_SUBSCRIPTIONS } from "./support/views";

const RECOVERY_MS = 4000;

/** A phone that watches everything that the app can read from OBS. */
async function openWatchingPhone(computer, linkOptions = {}) {
  const phone = await openPhone(computer, { linkOptions });
  const sceneSources = phone.session.obsTools.createSceneSources("Welcome");
  sceneSources.watch();
  Object.values(TAB_SUBSCRIPTIONS).forEach((subscribe) => subscribe(phone.session));
  await advanceTime(500);
  return { ...phone, parts: { ...phone.session, ...phone.session.obsTools, sceneSources } };
}

function getToolStates({ parts: { transitions, media, auxiliaryOutputs, collections, sceneSources } }) {
  return [transitions, media, auxiliaryOutputs, collections, sceneSources].map(({ store }) =>
    store.getState(),
  );
}

/** Compares `phone` with OBS, and its tools with those of a phone that received no corrupt message. */
async function expectRecovery(phone, computer) {
  await advanceTime(RECOVERY_MS);
  const referencePhone = await openWatchingPhone(computer);
  await expectPhoneToMatchObs(phone, computer);
  expect(getToolStates(phone)).toEqual(getToolStates(referencePhone));
}

describe.each(CORRUPTION_NAMES)("a message %s", (corruptionName) => {
  it.each(Object.keys(READ_FALLBACKS))(
    "in reply to %s shows as unknown until a valid reply",
    async (requestType) => {
      const computer = await startComputer();
      const corruptor = createCorruptor(requestType, corruptionName);
      const phone = await openWatchingPhone(computer, { transformMessage: corruptor.transformMessage });
      await advanceTime(2000);

      expect(corruptor.corruptedCount).toBeGreaterThan(0);
      expect(READ_FALLBACKS[requestType](phone.parts)).toBe(true);
      corruptor.isEnabled = false;
      await expectRecovery(phone, computer);
    },
  );

  it.each(Object.keys(EVENT_CAUSES))("for the event %s does not hide the change", async (eventType) => {
    const computer = await startComputer();
    const phone = await openWatchingPhone(computer);
    const corruptor = createCorruptor(eventType, corruptionName);
    phone.link.transformMessage = corruptor.transformMessage;

    for (const request of EVENT_CAUSES[eventType]) {
      ignoreFailure(computer.obs.execute(...request));
      await advanceTime(400);
    }
    if (EVENT_CAUSES[eventType].length === 0) computer.obs.emit(eventType, { inputs: [], inputName: "Clip" });

    expect(corruptor.corruptedCount).toBeGreaterThan(0);
    corruptor.isEnabled = false;
    await expectRecovery(phone, computer);
  });
});

// The responses to commands have no data.
describe.each(Object.keys(FRAME_CORRUPTIONS))("a message %s", (corruptionName) => {
  it.each(Object.keys(COMMANDS))(
    "in reply to %s fails the command and does not repeat it",
    async (requestType) => {
      const computer = await startComputer();
      const phone = await openWatchingPhone(computer);
      const [runCommand, ...setupRequests] = COMMANDS[requestType];
      for (const request of setupRequests) await computer.obs.execute(...request);
      await advanceTime(500);
      phone.link.transformMessage = createCorruptor(requestType, corruptionName).transformMessage;

      const outcome = runCommand(phone.parts).catch((error) => error);
      await expectRecovery(phone, computer);

      expect(await outcome).toBeInstanceOf(ObsUnavailableError);
      expect(getRequests(computer.obs, requestType)).toHaveLength(1);
    },
  );
});
