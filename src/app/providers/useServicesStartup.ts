import type { i18n as I18n } from "i18next";
import { useEffect, useState } from "react";
import type { DevicePlatform } from "../../platform/types";
import { createServices, type Services } from "../services";

export type Startup =
  | { status: "starting" }
  | { status: "ready"; services: Services }
  | { status: "failed"; error: unknown; retry(): void };

/** Creates the services on mount and disposes of them on unmount. */
export function useServicesStartup(platform: DevicePlatform, i18n: I18n): Startup {
  const [startup, setStartup] = useState<Startup>({ status: "starting" });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const creation = createServices(platform, i18n);
    creation.then(
      (services) => setStartup({ status: "ready", services }),
      (error: unknown) =>
        setStartup({ status: "failed", error, retry: () => setAttemptCount(attemptCount + 1) }),
    );
    return () => {
      creation.then(
        (services) => services.dispose(),
        () => {},
      );
    };
  }, [platform, i18n, attemptCount]);

  return startup;
}
