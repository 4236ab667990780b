import type { ReactNode } from "react";
import type { RouteProps } from "../app/navigation/types";
import { useVenueSession } from "../app/providers/sessionContext";
import { KeypadSheet } from "../features/lock/KeypadSheet";
import { NewPinEntry } from "../features/lock/NewPinEntry";

export function LockPinScreen({ navigation }: RouteProps<"LockPin">): ReactNode {
  const { profileId } = useVenueSession();
  return (
    <KeypadSheet>
      <NewPinEntry profileId={profileId} onSaved={navigation.goBack} />
    </KeypadSheet>
  );
}
