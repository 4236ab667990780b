import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useServices } from "../../app/providers/servicesContext";
import type { Profile } from "../profiles/types";
import { useCredentialCheck } from "./hooks";
import { NewPinEntry } from "./NewPinEntry";
import { PinEntry } from "./PinEntry";
import { PinResetForm } from "./PinResetForm";

interface PinChallengeProps {
  profile: Profile;
  onVerified(): void;
}

/** Asks for a venue's PIN. A user who forgot it gives the OBS password and chooses a new one. */
export function PinChallenge({ profile, onVerified }: PinChallengeProps): ReactNode {
  const { t } = useTranslation();
  const { deviceStatus } = useServices();
  const check = useCredentialCheck(profile.id, "lockPin");
  const [step, setStep] = useState<"pin" | "password" | "newPin">("pin");

  useEffect(() => Keyboard.dismiss(), []);

  // A verified password expires like an unlock: in the background, and when the route loses the focus.
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = deviceStatus.subscribe(({ lifecycle }) => {
        if (lifecycle === "background") setStep((current) => (current === "newPin" ? "pin" : current));
      });
      return () => {
        unsubscribe();
        setStep("pin");
      };
    }, [deviceStatus]),
  );

  if (step === "newPin") return <NewPinEntry profileId={profile.id} onSaved={onVerified} />;
  if (step === "password") {
    return (
      <PinResetForm
        profileId={profile.id}
        onVerified={() => setStep("newPin")}
        onBack={() => setStep("pin")}
      />
    );
  }
  return (
    <PinEntry
      icon="lock-closed-outline"
      title={t("lock.enterTitle")}
      hint={t("lock.enterHint", { name: profile.name })}
      errorMessage={check.errorMessage}
      disabled={check.isLockedOut}
      onForgot={() => setStep("password")}
      onComplete={async (pin) => {
        if (await check.verify(pin)) onVerified();
      }}
    />
  );
}
