import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { useConfirmedCommand, useOutputState, useRecordPause } from "./hooks";
import type { OutputKind } from "./types";

const START_ICONS = { stream: "play", record: "radio-button-on" } as const;

export function OutputButtons({ kind }: { kind: OutputKind }): ReactNode {
  const { t } = useTranslation();
  const phase = useOutputState((state) => state[kind].phase);
  const isCurrent = useOutputState((state) => state.isCurrent);
  const confirmCommand = useConfirmedCommand(kind);
  const pause = useRecordPause();
  const isDisabled = !isCurrent || phase === "starting" || phase === "stopping";

  if (phase === "idle" || phase === "starting") {
    return (
      <Button
        title={t(`output.${kind}.start.button`)}
        icon={START_ICONS[kind]}
        disabled={isDisabled}
        onPress={() => void confirmCommand("start")}
      />
    );
  }

  const isPaused = phase === "paused";
  return (
    <ButtonRow>
      {kind === "record" && (
        <Button
          title={t(isPaused ? "output.resume" : "output.pause")}
          icon={isPaused ? "play" : "pause"}
          variant={isPaused ? "primary" : "secondary"}
          disabled={isDisabled || pause.isPending}
          onPress={() => pause.setPaused(!isPaused)}
        />
      )}
      <Button
        title={t(kind === "record" ? "output.stop" : "output.stream.stop.button")}
        label={t(`output.${kind}.stop.button`)}
        icon="stop"
        variant="danger"
        disabled={isDisabled}
        onPress={() => void confirmCommand("stop")}
      />
    </ButtonRow>
  );
}
