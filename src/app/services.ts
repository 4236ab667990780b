import { QueryClient } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
import { createStore, type StoreApi } from "zustand";
import { createOperatorLock, type OperatorLock } from "../features/lock/controller";
import { loadSettings, type Settings } from "../features/settings/storage";
import { selectLanguage } from "../i18n";
import type { DevicePlatform } from "../platform/types";
import { openDatabase, type Database } from "../shared/database/database";
import { createDeviceStatusStore, type DeviceStatusStore } from "../shared/deviceStatus";
import { createDialogs, type Dialogs } from "../shared/dialogs";
import { createToasts, type Toasts } from "../shared/toasts";
import { createSessionManager, type SessionManager } from "./sessionManager";

/** What lives as long as the app and is available to the controllers of a venue session. */
export interface CoreServices {
  platform: DevicePlatform;
  database: Database;
  queryClient: QueryClient;
  i18n: I18n;
  settings: StoreApi<Settings>;
  deviceStatus: DeviceStatusStore;
  toasts: Toasts;
  dialogs: Dialogs;
  /** Shows `message` as an error toast with a haptic. */
  reportFailure(message: string): void;
}

export interface Services extends CoreServices {
  sessions: SessionManager;
  lock: OperatorLock;
  dispose(): void;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Every source is local. Unobserved data is dropped at once, so no secret or stale state lingers.
      queries: { retry: false, networkMode: "always", gcTime: 0 },
      mutations: { retry: false, networkMode: "always", gcTime: 0 },
    },
  });
}

export async function createServices(platform: DevicePlatform, i18n: I18n): Promise<Services> {
  const database = await openDatabase(platform);
  const storedSettings = await loadSettings(database);
  const toasts = createToasts();
  let isDisposed = false;
  const core: CoreServices = {
    platform,
    database,
    queryClient: createQueryClient(),
    i18n,
    settings: createStore(() => storedSettings),
    deviceStatus: createDeviceStatusStore(),
    toasts,
    dialogs: createDialogs(),
    reportFailure(message) {
      // Closing the app's connections rejects pending commands, and nothing is left to show their failure.
      if (isDisposed) return;
      if (toasts.store.getState().toast?.message !== message) platform.playHaptic("failure");
      toasts.show(message);
    },
  };
  const sessions = createSessionManager(core);
  const lock = createOperatorLock(core);

  function applyPreferences({ appearance, language }: Settings): void {
    platform.setAppearance(appearance);
    const nextLanguage = selectLanguage(language, platform.getLanguageTags());
    if (nextLanguage !== i18n.language) void i18n.changeLanguage(nextLanguage);
  }
  applyPreferences(storedSettings);

  function applyKeepAwake(): void {
    const isVenueOpen = sessions.store.getState().session !== null;
    platform.setKeepAwake(isVenueOpen && core.settings.getState().isKeepAwakeEnabled);
  }

  const subscriptions = [
    sessions.store.subscribe(applyKeepAwake),
    core.settings.subscribe(applyKeepAwake),
    core.settings.subscribe(applyPreferences),
    platform.network.subscribe((status) => core.deviceStatus.setState(status)),
    platform.lifecycle.subscribe((lifecycle) => core.deviceStatus.setState({ lifecycle })),
  ];

  return {
    ...core,
    sessions,
    lock,
    dispose() {
      isDisposed = true;
      sessions.close();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      lock.dispose();
      toasts.dismiss();
      core.queryClient.clear();
    },
  };
}
