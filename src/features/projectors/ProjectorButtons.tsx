import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DISABLED_OPACITY } from "../../app/theme";
import { Button, type ButtonProps } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import type { ProjectorView } from "./hooks";
import { getTargetPower, isControllable, isTransitioning } from "./state";
import type { Projector } from "./types";
import { useProjectorActions } from "./useProjectorActions";

interface ProjectorButtonsProps {
  projector: Projector;
  view: ProjectorView;
}

/** The two buttons that apply in a projector's current state. */
export function ProjectorButtons({ projector, view: { status, pending } }: ProjectorButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useProjectorActions();
  const retry = useMutation({ mutationFn: actions.retryConnection });
  const power = status?.power ?? "unknown";
  const isMuted = pending.isMuted ?? status?.isMuted ?? false;

  function renderButton(props: ButtonProps): ReactNode {
    return <Button variant="secondary" label={`${props.title}, ${projector.name}`} {...props} />;
  }

  function renderPowerButton(isOn: boolean): ReactNode {
    return renderButton({
      title: t(isOn ? "projectors.powerOn" : "projectors.powerOff"),
      icon: "power",
      variant: isOn && power === "off" ? "primary" : "secondary",
      disabled: !status || pending.isOn !== null,
      // Dimmed but pressable, so that a tap can explain the refusal.
      style: isTransitioning(power) && styles.dimmed,
      onPress: () => void actions.setPower(projector, isOn, power),
    });
  }

  if (status && !isControllable(status)) {
    return (
      <ButtonRow>
        {renderButton({
          title: t(retry.isPending ? "projectors.activity.checking" : "common.retry"),
          icon: "refresh",
          disabled: retry.isPending,
          onPress: () => retry.mutate(projector),
        })}
        {renderButton({
          title: t("common.edit"),
          icon: "create-outline",
          onPress: () => navigation.navigate("ProjectorEditor", { projectorId: projector.id }),
        })}
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {renderPowerButton(!(status && getTargetPower(status)))}
      {status?.power === "unknown"
        ? renderPowerButton(false)
        : renderButton({
            title: t(isMuted ? "projectors.unmute" : "projectors.mute"),
            icon: isMuted ? "eye-off" : "eye-off-outline",
            variant: isMuted ? "danger" : "secondary",
            disabled: power !== "on" || pending.isOn === false,
            onPress: () => void actions.setMute(projector, !isMuted),
          })}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: DISABLED_OPACITY },
});
