import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHaptics } from "../../components/useHaptics";
import { useSaveLockPin } from "./hooks";
import { PinEntry } from "./PinEntry";

/** Asks for a new PIN twice and saves it. */
export function NewPinEntry({ profileId, onSaved }: { profileId: string; onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const savePin = useSaveLockPin(profileId);
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);

  async function submitPin(pin: string): Promise<void> {
    setIsMismatch(false);
    if (firstPin === null) return setFirstPin(pin);
    if (pin !== firstPin) {
      playHaptic("failure");
      setIsMismatch(true);
      setFirstPin(null);
    } else if (await savePin(pin)) {
      onSaved();
    }
  }

  return (
    <PinEntry
      icon="keypad-outline"
      title={t(firstPin === null ? "lock.chooseTitle" : "lock.repeatTitle")}
      hint={t(firstPin === null ? "lock.chooseHint" : "lock.repeatHint")}
      errorMessage={isMismatch ? t("lock.mismatch") : undefined}
      onComplete={submitPin}
    />
  );
}
