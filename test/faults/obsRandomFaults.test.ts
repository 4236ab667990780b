import { expect, it, onTestFailed } from "vitest";
import { selectIsReady } from "../../src/features/connection/state";
import { ignoreFailure } from "../../src/shared/async";
import { FAULTS, pickComputerRequest, pickTap } from "./support/actions";
import { advanceTime, openPhone, startComputer } from "./support/memoryVenue";
import { createRandom, listSeeds } from "./support/random";
import { expectPhoneToMatchObs, getPhoneView, TAB_SUBSCRIPTIONS } from "./support/views";

const ROUND_COUNT = 4;
const STEPS_PER_ROUND = 30;
const MAX_JITTER_MS = 40;
const STEP_GAPS_MS = [0, 0, 1, 5, 20, 20, 60, 150, 400, 1500];
const FAULT_DURATIONS_MS = [20, 80, 300, 1500, 4900, 7000];
const MAX_SETTLE_SECONDS = 120;
/** Longer than the longest fault, followed by a request's timeout and its retry. */
const QUIET_SECONDS = 16;

async function openObservedPhone(computer, random, name: string) {
  const phone = await openPhone(computer);
  /** The request of each tap that has not reached OBS. */
  const allowedCommands: string[] = [];
  const repeatedCommands: string[] = [];
  let subscriptions = [];

  phone.link.getJitterMs = () => random.pickItem([0, 0, random.pickInteger(0, MAX_JITTER_MS)]);
  phone.link.onRequest = ({ d: { requestType, requestData } }) => {
    if (!requestType || requestType.startsWith("Get") || computer.obs.faults.isNotReady) return;
    const command = JSON.stringify([requestType, requestData]);
    if (allowedCommands.includes(command)) allowedCommands.splice(allowedCommands.indexOf(command), 1);
    else repeatedCommands.push(command);
  };

  function openTab(tabName: string) {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = TAB_SUBSCRIPTIONS[tabName](phone.session);
  }

  return { ...phone, name, allowedCommands, repeatedCommands, openTab };
}

/** Each step returns its line of the log. */
const STEPS = {
  tapControl({ phone, random }) {
    const isInForeground = phone.services.deviceStatus.getState().lifecycle === "active";
    const tap = isInForeground && pickTap(phone, random);
    if (!tap) return `${phone.name} has no enabled control`;
    phone.allowedCommands.push(JSON.stringify(tap.request));
    ignoreFailure(tap.run());
    return `${phone.name} taps ${JSON.stringify(tap.request)}`;
  },
  async changeAtComputer({ computer: { obs }, random }) {
    if (!obs.isListening()) return "OBS is not running";
    const request = await pickComputerRequest(obs, random);
    ignoreFailure(obs.execute(...request));
    return `computer runs ${JSON.stringify(request)}`;
  },
  openTab({ phone, random }) {
    const tabName = random.pickItem(Object.keys(TAB_SUBSCRIPTIONS));
    phone.openTab(tabName);
    return `${phone.name} opens ${tabName}`;
  },
  async injectFault({ phone, computer, random }) {
    const faultName = random.pickItem(Object.keys(FAULTS));
    const durationMs = random.pickItem(FAULT_DURATIONS_MS);
    await FAULTS[faultName]({ phone, computer, durationMs });
    return `${faultName} on ${phone.name}, durationMs ${durationMs}`;
  },
};

const WEIGHTED_STEPS = [
  ...Array(8).fill(STEPS.tapControl),
  ...Array(9).fill(STEPS.changeAtComputer),
  STEPS.openTab,
  STEPS.injectFault,
];

function expectNoControlEnabledWithoutObs({ session }) {
  if (selectIsReady(session.obs.store.getState())) return;
  expect(getPhoneView(session).isEnabled).toEqual({ scenes: false, audio: false, output: false });
}

/** Waits until every phone has been ready, with no output starting, for `QUIET_SECONDS`. */
async function waitUntilQuiet(phones) {
  let quietSeconds = 0;
  for (let second = 0; second < MAX_SETTLE_SECONDS && quietSeconds < QUIET_SECONDS; second += 1) {
    await advanceTime(1000);
    quietSeconds += 1;
    for (const { session } of phones) {
      const connection = session.obs.store.getState();
      const { stream, record } = getPhoneView(session);
      // After five failed attempts the app waits for a tap on Retry.
      if (connection.failure === "unreachable") session.obs.retry();
      if (!selectIsReady(connection) || [stream, record].includes("starting")) quietSeconds = 0;
    }
  }
}

it.each(listSeeds(40))("two phones end on OBS's state and repeat no command, seed %i", async (seed) => {
  const random = createRandom(seed);
  const computer = await startComputer();
  const phones = [
    await openObservedPhone(computer, random, "phone A"),
    await openObservedPhone(computer, random, "phone B"),
  ];
  const log = [];
  onTestFailed(() => console.error([...log, `Replay with FAULT_SEED=${seed}`].join("\n")));

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    for (let stepIndex = 0; stepIndex < STEPS_PER_ROUND; stepIndex += 1) {
      const runStep = random.pickItem(WEIGHTED_STEPS);
      const description = await runStep({ phone: random.pickItem(phones), computer, random });
      log.push(`${new Date().toISOString().slice(14, 23)} ${description}`);
      await advanceTime(random.pickItem(STEP_GAPS_MS));
      phones.forEach(expectNoControlEnabledWithoutObs);
    }
    await waitUntilQuiet(phones);

    for (const phone of phones) {
      log.push(`${phone.name} is ${JSON.stringify(phone.session.obs.store.getState())}`);
      await expectPhoneToMatchObs(phone, computer);
      expect(phone.repeatedCommands).toEqual([]);
      phone.allowedCommands.length = 0;
    }
  }
});
