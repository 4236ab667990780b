import { QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { RecoveryBoundary } from "../../components/RecoveryBoundary";
import { HapticsContext } from "../../components/useHaptics";
import { createI18n, selectLanguage } from "../../i18n";
import type { DevicePlatform } from "../../platform/types";
import { StartupFailureScreen } from "../../screens/StartupFailureScreen";
import type { Services } from "../services";
import { ServicesContext } from "./servicesContext";
import { ThemeProvider } from "./ThemeProvider";
import { useServicesStartup } from "./useServicesStartup";

function ServiceProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const appearance = useStore(services.settings, (settings) => settings.appearance);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <HapticsContext value={services.platform.playHaptic}>
          <ThemeProvider appearance={appearance}>
            <RecoveryBoundary>{children}</RecoveryBoundary>
          </ThemeProvider>
        </HapticsContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function RootProviders({
  platform,
  children,
}: {
  platform: DevicePlatform;
  children: ReactNode;
}): ReactNode {
  const [i18n] = useState(() => createI18n(selectLanguage("system", platform.getLanguageTags())));
  const startup = useServicesStartup(platform, i18n);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          {startup.status === "ready" ? (
            <ServiceProviders services={startup.services}>{children}</ServiceProviders>
          ) : (
            <ThemeProvider appearance="system">
              {startup.status === "failed" && (
                <StartupFailureScreen error={startup.error} onRetry={startup.retry} />
              )}
            </ThemeProvider>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
