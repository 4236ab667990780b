import type { TFunction } from "i18next";
import type { Fault } from "../../protocols/pjlink/messages";
import type { ProjectorView } from "./hooks";
import { isControllable, type ProjectorFailure } from "./state";

export function describeFailure(t: TFunction, name: string, reason: ProjectorFailure): string {
  return t(`projectors.failure.${reason === "timeout" ? "disconnected" : reason}`, { name });
}

export function describeFaults(t: TFunction, faults: readonly Fault[]): string {
  return faults
    .map(({ part, severity }) => t(`projectors.fault.${severity}`, { part: t(`projectors.part.${part}`) }))
    .join(" · ");
}

function describeActivity(t: TFunction, { status, pending, hasNetwork }: ProjectorView): string {
  if (!hasNetwork) return t("projectors.activity.noNetwork");
  if (pending.isOn !== null) return t(`projectors.activity.${pending.isOn ? "poweringOn" : "poweringOff"}`);
  if (pending.isMuted !== null) return t(`projectors.activity.${pending.isMuted ? "muting" : "unmuting"}`);
  if (!status) return t("projectors.activity.checking");
  if (status.power !== "on") return t(`projectors.activity.${status.power}`);
  if (status.isMuted === null) return t("projectors.activity.muteUnknown");
  return t(`projectors.activity.${status.isMuted ? "muted" : "showing"}`);
}

/** The line below a projector's name, for example "Muted · Lamp 1,236 h". */
export function describeProjector(t: TFunction, locale: string, view: ProjectorView): string {
  const activity = describeActivity(t, view);
  const lampHours = view.status && isControllable(view.status) ? (view.health?.lampHours ?? []) : [];
  if (lampHours.length === 0) return activity;
  const hours = lampHours.map((value) => value.toLocaleString(locale)).join(" / ");
  return `${activity} · ${t("projectors.lampHours", { count: lampHours.length, hours })}`;
}
