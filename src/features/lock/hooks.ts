import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { getLockStatus, saveLockPin, verifyCredential, type CredentialName } from "./storage";

const COUNTDOWN_INTERVAL_MS = 1000;

export interface CredentialCheck {
  /** Resolves to true when `candidate` is correct. */
  verify(candidate: string): Promise<boolean>;
  errorMessage: string | undefined;
  isLockedOut: boolean;
  /** Undefined until it has been read. */
  hasPassword: boolean | undefined;
}

/** The whole seconds until `endsAt`. `readAt` is the time at which `endsAt` was read. */
function useCountdown(endsAt: number, readAt: number): number {
  const [lastTickAt, setLastTickAt] = useState(0);
  const remainingSeconds = Math.max(0, Math.ceil((endsAt - Math.max(readAt, lastTickAt)) / 1000));
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setLastTickAt(Date.now()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingSeconds;
}

/** Verifies the PIN or the OBS password of a venue, and describes a failure or the lockout. */
export function useCredentialCheck(profileId: string, name: CredentialName): CredentialCheck {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const status = useQuery({
    queryKey: ["lockStatus", profileId],
    queryFn: () => getLockStatus(database, profileId),
  });
  const [failure, setFailure] = useState<"rejected" | "unreadable" | null>(null);
  const remainingSeconds = useCountdown(status.data?.lockoutEndsAt ?? 0, status.dataUpdatedAt);
  const isLockedOut = remainingSeconds > 0;

  async function verify(candidate: string): Promise<boolean> {
    const result = await verifyCredential(database, profileId, name, candidate);
    if (result === "accepted") return true;
    platform.playHaptic("failure");
    const { data } = await status.refetch();
    const hasLockout = result === "lockedOut" || (data?.lockoutEndsAt ?? 0) > Date.now();
    setFailure(hasLockout ? null : result);
    return false;
  }

  const failureMessage = failure ? t(`lock.${failure}.${name}`) : undefined;
  return {
    verify,
    errorMessage: isLockedOut ? t("lock.lockout", { seconds: remainingSeconds }) : failureMessage,
    isLockedOut,
    hasPassword: status.data?.hasPassword,
  };
}

/** Returns a function that sets or, with null, removes the PIN. It resolves to false after showing a failure. */
export function useSaveLockPin(profileId: string): (pin: string | null) => Promise<boolean> {
  const { t } = useTranslation();
  const { database, lock, sessions, toasts, reportFailure } = useServices();
  return async (pin) => {
    try {
      await saveLockPin(database, profileId, pin);
      lock.unlock(profileId);
      await sessions.reloadProfiles();
      toasts.show(t(pin === null ? "lock.pinRemoved" : "lock.pinSaved"), "healthy");
      return true;
    } catch {
      reportFailure(t("common.saveFailed"));
      return false;
    }
  };
}
