import type { TFunction } from "i18next";
import type { InputControls, InputLevel } from "../../protocols/obs/audio";
import { isActiveLevel } from "../audio/levels";
import type { ProjectorReport } from "../projectors/controller";
import { describeFaults } from "../projectors/descriptions";
import { isUnreachable } from "../projectors/state";
import type { SlideProbeResult } from "../slides/probe";
import type { CheckResult } from "./state";

/** `peak` is undefined for an input that OBS did not meter, which is one outside the program scene. */
export function describeAudioResult(
  t: TFunction,
  { isMuted }: InputControls,
  peak: InputLevel | undefined,
): CheckResult {
  if (!peak) {
    return { status: "waiting", detail: t(`check.audio.${isMuted ? "offProgramMuted" : "offProgram"}`) };
  }
  const hasSignal = isActiveLevel(peak.preFaderDb);
  if (isMuted) {
    return { status: "warning", detail: t(`check.audio.${hasSignal ? "mutedWithSignal" : "muted"}`) };
  }
  if (isActiveLevel(peak.levelDb)) return { status: "done", detail: t("check.audio.ready") };
  return { status: "warning", detail: t(`check.audio.${hasSignal ? "faderDown" : "silent"}`) };
}

/** `probe` is null when the server did not answer in time. */
export function describeSlideResult(
  t: TFunction,
  probe: SlideProbeResult | null,
  address: string,
): CheckResult {
  const describeProblem = (problem: "unreachable" | "unrecognized" | "updatesBlocked"): CheckResult => ({
    status: "failed",
    detail: t(`slides.problem.${problem}.message`, { address }),
  });

  if (!probe) return describeProblem("unreachable");
  if (probe.failure === "unrecognized" || probe.failure === "updatesBlocked") {
    return describeProblem(probe.failure);
  }
  if (probe.failure !== null) return describeProblem("unreachable");
  if (probe.login === "missing") return { status: "failed", detail: t("check.slides.loginMissing") };
  if (probe.login === "rejected") return { status: "failed", detail: t("check.slides.loginRejected") };
  return { status: "done", detail: t("check.slides.ready", { program: probe.program }) };
}

/** `report` is null when the projector did not answer in time. */
export function describeProjectorResult(t: TFunction, report: ProjectorReport | null): CheckResult {
  const describeAlert = (alert: "unreachable" | "malformed" | "fault", title?: string): string =>
    `${title ?? t(`projectors.alert.${alert}.title`)}. ${t(`projectors.alert.${alert}.message`)}`;

  if (!report || isUnreachable(report)) return { status: "failed", detail: describeAlert("unreachable") };
  const { failure, faults, power, isMuted } = report;
  if (failure === "authentication") return { status: "failed", detail: t("check.projector.wrongPassword") };

  const faultDetail = faults.length > 0 ? describeAlert("fault", describeFaults(t, faults)) : null;
  if (failure === "fault" || faults.some(({ severity }) => severity === "error")) {
    return { status: "failed", detail: faultDetail ?? describeAlert("fault") };
  }
  if (failure && failure !== "unavailable") return { status: "failed", detail: describeAlert("malformed") };

  const isShowing = power === "on" && !isMuted;
  const stateDetail = isShowing ? null : t(`check.projector.${power === "on" ? "muted" : power}`);
  const detail = [stateDetail, faultDetail].filter(Boolean).join(" ");
  return detail ? { status: "warning", detail } : { status: "done", detail: t("check.projector.ready") };
}
