import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { getLockStatus, verifyCredential } from "../../../src/features/lock/storage";
import { duplicateProfile, getProfile, saveProfile } from "../../../src/features/profiles/storage";
import { buildProfile } from "../../support/builders";
import { createTestDevice } from "../../support/testDevice";

const START_TIME = 1_800_000_000_000;

beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"], now: START_TIME }));
afterEach(() => void vi.useRealTimers());

async function createLockedVenue(overrides = {}) {
  const device = await createTestDevice();
  const profile = buildProfile({ lockPin: "2468", password: "obs-secret", ...overrides });
  const profileId = await saveProfile(device.database, profile);
  const verifyPin = (pin) => verifyCredential(device.database, profileId, "lockPin", pin);
  const verifyPassword = (password) => verifyCredential(device.database, profileId, "password", password);
  async function failAttempts(attemptCount) {
    for (let index = 0; index < attemptCount; index++) await verifyPin("0000");
  }
  return { ...device, profileId, verifyPin, verifyPassword, failAttempts };
}

it("accepts the PIN after four failures", async () => {
  const { verifyPin, failAttempts } = await createLockedVenue();
  await failAttempts(4);
  expect(await verifyPin("2468")).toBe("accepted");
});

it.each([
  [29_999, "lockedOut"],
  [30_000, "accepted"],
])("%i ms after the fifth failure, the correct PIN is %s", async (elapsedMs, expectedResult) => {
  const { verifyPin, failAttempts } = await createLockedVenue();
  await failAttempts(5);
  vi.setSystemTime(START_TIME + elapsedMs);
  expect(await verifyPin("2468")).toBe(expectedResult);
});

it("starts another lockout after five more failures", async () => {
  const { verifyPin, failAttempts } = await createLockedVenue();
  await failAttempts(5);
  vi.setSystemTime(START_TIME + 30_000);
  await failAttempts(5);
  expect(await verifyPin("2468")).toBe("lockedOut");
});

it("resets the failure count on success", async () => {
  const { verifyPin, failAttempts } = await createLockedVenue();
  await failAttempts(4);
  await verifyPin("2468");
  await failAttempts(4);
  expect(await verifyPin("2468")).toBe("accepted");
});

it("counts a wrong OBS password as a failure", async () => {
  const { verifyPassword, failAttempts } = await createLockedVenue();
  await failAttempts(4);
  await verifyPassword("wrong");
  expect(await verifyPassword("obs-secret")).toBe("lockedOut");
});

it("limits the lockout to 30 s when the clock is set back", async () => {
  const { database, profileId, failAttempts } = await createLockedVenue();
  await failAttempts(5);
  vi.setSystemTime(START_TIME - 3_600_000);
  expect((await getLockStatus(database, profileId)).lockoutEndsAt).toBe(START_TIME - 3_570_000);
});

it("does not accept an empty password for a venue without one", async () => {
  const { verifyPassword } = await createLockedVenue({ password: null });
  expect(await verifyPassword("")).toBe("unreadable");
});

it("accepts nothing while the secret store rejects", async () => {
  const { platform, verifyPin } = await createLockedVenue();
  platform.secrets.get = () => Promise.reject(new Error("Keychain unavailable"));
  expect(await verifyPin("2468")).toBe("unreadable");
});

it("keeps the duplicate of a venue with a lost PIN locked", async () => {
  const { database, profileId, secrets } = await createLockedVenue();
  secrets.clear();
  const copyId = await duplicateProfile(database, profileId);
  expect((await getProfile(database, copyId)).isLocked).toBe(true);
});

it("keeps a venue with a lost PIN locked when its profile is saved without a PIN", async () => {
  const { database, profileId, secrets } = await createLockedVenue();
  secrets.clear();
  await saveProfile(database, buildProfile({ lockPin: null }), profileId);
  expect((await getProfile(database, profileId)).isLocked).toBe(true);
});
