import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { Button } from "../../components/Button";
import { ListRow, ToggleRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import type { AuxiliaryOutputKind, AuxiliaryOutputPhase } from "./auxiliaryOutputs";
import { useToolFailureToast } from "./hooks";
import { ResourceContent } from "./ResourceContent";

const ICONS = { virtualCamera: "videocam-outline", replayBuffer: "play-back-outline" } as const;

interface OutputGroupProps {
  kind: AuxiliaryOutputKind;
  phase: AuxiliaryOutputPhase;
  isDisabled: boolean;
  /** Further rows, shown only when the output is available. */
  children?: ReactNode;
}

function OutputGroup({ kind, phase, isDisabled, children }: OutputGroupProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { auxiliaryOutputs } = useVenueSession().obsTools;
  const toastOnFailure = useToolFailureToast();
  const row = {
    icon: ICONS[kind],
    title: t(`obsTools.outputs.${kind}.title`),
    detail: t(`obsTools.outputs.phase.${phase}`),
  };

  function confirmStop(): Promise<boolean> {
    return dialogs.confirm({
      title: t(`obsTools.outputs.${kind}.stopTitle`),
      message: t(`obsTools.outputs.${kind}.stopMessage`),
      confirmLabel: t("obsTools.outputs.turnOff"),
      isDestructive: true,
    });
  }

  async function setActive(isActive: boolean): Promise<void> {
    if (isActive || (await confirmStop())) await auxiliaryOutputs.setActive(kind, isActive);
  }

  if (phase === "unavailable") {
    return (
      <RowGroup footnote={t(`obsTools.outputs.${kind}.setupHelp`)}>
        <ListRow {...row} />
      </RowGroup>
    );
  }
  return (
    <RowGroup footnote={t(`obsTools.outputs.${kind}.footnote`)}>
      <ToggleRow
        {...row}
        role="switch"
        isChecked={phase === "on" || phase === "starting"}
        disabled={isDisabled || phase === "starting" || phase === "stopping"}
        onChange={(isActive) => toastOnFailure(setActive(isActive))}
      />
      {children}
    </RowGroup>
  );
}

function SaveReplayButton({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { toasts } = useServices();
  const { auxiliaryOutputs } = useVenueSession().obsTools;
  const toastOnFailure = useToolFailureToast();
  const [isSaving, setIsSaving] = useState(false);

  async function saveReplay(): Promise<void> {
    setIsSaving(true);
    try {
      await auxiliaryOutputs.saveReplay();
      toasts.show(t("obsTools.outputs.replaySaved"), "healthy");
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Button
      icon="download-outline"
      title={t(isSaving ? "obsTools.outputs.savingReplay" : "obsTools.outputs.saveReplay")}
      disabled={isDisabled || isSaving}
      onPress={() => toastOnFailure(saveReplay())}
      style={styles.saveButton}
    />
  );
}

export function OutputTools(): ReactNode {
  return (
    <ResourceContent resource={useVenueSession().obsTools.auxiliaryOutputs}>
      {({ virtualCamera, replayBuffer }, isDisabled) => (
        <>
          <OutputGroup kind="virtualCamera" phase={virtualCamera} isDisabled={isDisabled} />
          <OutputGroup kind="replayBuffer" phase={replayBuffer} isDisabled={isDisabled}>
            <SaveReplayButton isDisabled={isDisabled || replayBuffer !== "on"} />
          </OutputGroup>
        </>
      )}
    </ResourceContent>
  );
}

const styles = StyleSheet.create({
  saveButton: { margin: 14 },
});
