import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Callout } from "../../components/Callout";
import { describeFaults } from "./descriptions";
import type { ProjectorView } from "./hooks";
import { isControllable, isUnreachable } from "./state";

/** What is wrong with a projector, if anything, and what to try. */
export function ProjectorAlert({ view: { status, health } }: { view: ProjectorView }): ReactNode {
  const { t } = useTranslation();
  if (!status) return null;

  if (health && health.faults.length > 0 && isControllable(status)) {
    const hasError = health.faults.some(({ severity }) => severity === "error");
    return (
      <Callout
        tone={hasError ? "danger" : "warning"}
        icon="warning-outline"
        title={describeFaults(t, health.faults)}
        message={t("projectors.alert.fault.message")}
      />
    );
  }

  const kind = isUnreachable(status) ? "unreachable" : status.failure;
  if (kind !== "unreachable" && kind !== "authentication" && kind !== "malformed" && kind !== "fault")
    return null;
  return (
    <Callout
      tone="danger"
      icon={kind === "authentication" ? "key-outline" : "alert-circle-outline"}
      title={t(`projectors.alert.${kind}.title`)}
      message={t(`projectors.alert.${kind}.message`)}
    />
  );
}
