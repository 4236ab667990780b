import { createStore, type StoreApi } from "zustand";
import type { CoreServices } from "../../app/services";
import { getProfile } from "../profiles/storage";
import type { Profile } from "../profiles/types";

export interface PinPrompt {
  profile: Profile;
  close(isVerified: boolean): void;
}

export interface LockState {
  unlockedProfileId: string | null;
  prompt: PinPrompt | null;
}

export interface OperatorLock {
  store: StoreApi<LockState>;
  /** Registers a focused setup route. The venue relocks when the last one calls the returned function. */
  enterSetup(profileId: string): () => void;
  /** Has no effect in the background, or while none of the venue's setup routes has the focus. */
  unlock(profileId: string): void;
  /**
   * Authorises one action. Shows the keypad unless the venue has no PIN or is unlocked, and resolves to false
   * when the user cancels or the app goes to the background. Call it last, after any confirmation.
   */
  requirePin(profileId: string): Promise<boolean>;
  dispose(): void;
}

export function createOperatorLock({
  database,
  deviceStatus,
  dialogs,
}: Pick<CoreServices, "database" | "deviceStatus" | "dialogs">): OperatorLock {
  const store = createStore<LockState>(() => ({ unlockedProfileId: null, prompt: null }));
  const setupRoutes = new Set<{ profileId: string }>();

  function isInSetup(profileId: string | null): boolean {
    const isInBackground = deviceStatus.getState().lifecycle === "background";
    return !isInBackground && [...setupRoutes].some((route) => route.profileId === profileId);
  }

  function relockOutsideSetup(): void {
    const { unlockedProfileId } = store.getState();
    if (unlockedProfileId === null || isInSetup(unlockedProfileId)) return;
    // A confirmation that a setup screen opened would otherwise stay usable above the keypad.
    dialogs.dismiss();
    store.setState({ unlockedProfileId: null });
  }

  function enterSetup(profileId: string): () => void {
    const route = { profileId };
    setupRoutes.add(route);
    return () => {
      setupRoutes.delete(route);
      // Deferred, because one setup route can lose the focus just before the next one gains it.
      queueMicrotask(relockOutsideSetup);
    };
  }

  function cancelPrompt(): void {
    store.getState().prompt?.close(false);
  }

  async function requirePin(profileId: string): Promise<boolean> {
    const profile = await getProfile(database, profileId);
    if (!profile.isLocked || store.getState().unlockedProfileId === profileId) return true;
    cancelPrompt();
    return new Promise((resolve) => {
      const prompt: PinPrompt = {
        profile,
        close(isVerified) {
          if (store.getState().prompt === prompt) store.setState({ prompt: null });
          resolve(isVerified);
        },
      };
      store.setState({ prompt });
    });
  }

  const unsubscribe = deviceStatus.subscribe(({ lifecycle }) => {
    if (lifecycle !== "background") return;
    cancelPrompt();
    relockOutsideSetup();
  });

  return {
    store,
    enterSetup,
    requirePin,
    unlock(profileId) {
      if (isInSetup(profileId)) store.setState({ unlockedProfileId: profileId });
    },
    dispose() {
      unsubscribe();
      cancelPrompt();
    },
  };
}
