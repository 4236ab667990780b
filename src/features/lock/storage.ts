import type { Database, DatabaseReader, Transaction } from "../../shared/database/database";
import { removeInvisibleCharacters } from "../../shared/validation/text";
import { hasSecret } from "../profiles/storage";

export const MAX_FAILURE_COUNT = 5;
export const LOCKOUT_DURATION_MS = 30_000;

/** The secrets that prove the right to change a venue's setup. */
export type CredentialName = "lockPin" | "password";

export type VerificationResult = "accepted" | "rejected" | "lockedOut" | "unreadable";

export interface LockStatus {
  /** Epoch milliseconds. In the past when there is no lockout. */
  lockoutEndsAt: number;
  hasPassword: boolean;
}

interface Attempts {
  failureCount: number;
  lockoutEndsAt: number;
}

async function readAttempts(database: DatabaseReader, profileId: string): Promise<Attempts> {
  // Otherwise setting the clock back would extend the lockout by the same amount.
  await database.query(
    "UPDATE lock_attempts SET lockout_ends_at = MIN(lockout_ends_at, ?) WHERE profile_id = ?",
    [Date.now() + LOCKOUT_DURATION_MS, profileId],
  );
  const [attempts] = await database.query<Attempts>(
    "SELECT failure_count AS failureCount, lockout_ends_at AS lockoutEndsAt FROM lock_attempts WHERE profile_id = ?",
    [profileId],
  );
  return attempts ?? { failureCount: 0, lockoutEndsAt: 0 };
}

async function writeFailureCount(
  transaction: Transaction,
  profileId: string,
  failureCount: number,
): Promise<void> {
  const lockoutEndsAt = failureCount === MAX_FAILURE_COUNT ? Date.now() + LOCKOUT_DURATION_MS : 0;
  await transaction.query("INSERT OR REPLACE INTO lock_attempts VALUES (?, ?, ?)", [
    profileId,
    failureCount % MAX_FAILURE_COUNT,
    lockoutEndsAt,
  ]);
}

export async function getLockStatus(database: DatabaseReader, profileId: string): Promise<LockStatus> {
  const { lockoutEndsAt } = await readAttempts(database, profileId);
  return { lockoutEndsAt, hasPassword: await hasSecret(database, profileId, "password") };
}

/**
 * Compares `candidate` with a stored secret. Both credentials share one failure count.
 * Never rejects: any storage failure resolves to "unreadable".
 */
export function verifyCredential(
  database: Database,
  profileId: string,
  name: CredentialName,
  candidate: string,
): Promise<VerificationResult> {
  return database
    .transact<VerificationResult>(async (transaction) => {
      const { failureCount, lockoutEndsAt } = await readAttempts(transaction, profileId);
      if (lockoutEndsAt > Date.now()) return "lockedOut";
      const expected = await transaction.getSecret(profileId, name);
      if (expected === null) return "unreadable";
      const isMatch = removeInvisibleCharacters(candidate) === expected;
      await writeFailureCount(transaction, profileId, isMatch ? 0 : failureCount + 1);
      return isMatch ? "accepted" : "rejected";
    })
    .catch(() => "unreadable" as const);
}

/** A null `pin` removes the lock. */
export function saveLockPin(database: Database, profileId: string, pin: string | null): Promise<void> {
  return database.transact((transaction) => transaction.setSecret(profileId, "lockPin", pin));
}
