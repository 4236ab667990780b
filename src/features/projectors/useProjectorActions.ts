import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { describeFailure } from "./descriptions";
import { getFailureReason, isTransitioning, type ProjectorFailure, type ProjectorStatus } from "./state";
import type { Projector } from "./types";

/** The controller's commands, with their confirmations and failure toasts. None rejects. */
export interface ProjectorActions {
  setPower(projector: Projector, isOn: boolean, currentPower: ProjectorStatus["power"]): Promise<void>;
  setAllPower(projectors: readonly Projector[], isOn: boolean): Promise<void>;
  setMute(projector: Projector, isMuted: boolean): Promise<void>;
  retryConnection(projector: Projector): Promise<void>;
}

export function useProjectorActions(): ProjectorActions {
  const { t } = useTranslation();
  const { dialogs, reportFailure } = useServices();
  const controller = useVenueSession().projectors;

  function showFailure({ name }: Projector, reason: ProjectorFailure): void {
    reportFailure(describeFailure(t, name, reason));
  }

  function confirmPowerOff(title: string): Promise<boolean> {
    return dialogs.confirm({
      title,
      message: t("projectors.powerOffMessage"),
      confirmLabel: t("projectors.powerOff"),
      isDestructive: true,
    });
  }

  return {
    async setPower(projector, isOn, currentPower) {
      // The controller would refuse too, but only after a needless confirmation.
      if (isTransitioning(currentPower)) return showFailure(projector, currentPower);
      if (!isOn && !(await confirmPowerOff(t("projectors.powerOffTitle", { name: projector.name })))) return;
      await controller
        .setPower(projector.id, isOn)
        .catch((error) => showFailure(projector, getFailureReason(error)));
    },

    async setAllPower(projectors, isOn) {
      if (!isOn && !(await confirmPowerOff(t("projectors.allOffTitle")))) return;
      const failedNames: string[] = [];
      await Promise.all(
        projectors.map(async (projector) => {
          try {
            await controller.setPower(projector.id, isOn);
          } catch (error) {
            const reason = getFailureReason(error);
            // This projector is already on its way to the requested state.
            if (reason === (isOn ? "warming" : "cooling")) return;
            failedNames.push(projector.name);
            if (failedNames.length === 1) showFailure(projector, reason);
            else reportFailure(t("projectors.severalFailed", { names: failedNames.join(", ") }));
          }
        }),
      );
    },

    setMute: (projector, isMuted) =>
      controller
        .setMute(projector.id, isMuted)
        .catch((error) => showFailure(projector, getFailureReason(error))),

    async retryConnection(projector) {
      const reason = await controller
        .readStatus(projector.id)
        .then(({ failure }) => failure, getFailureReason);
      if (reason) showFailure(projector, reason);
    },
  };
}
