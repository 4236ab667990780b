import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useVenueSession } from "../../app/providers/sessionContext";
import { FormSection } from "../../components/form/FormSection";
import { SegmentedChoice } from "../../components/SegmentedChoice";
import type { FocusMode } from "../../protocols/visca/types";
import { useHasNetwork } from "../connection/hooks";
import { useCameraAttachment } from "./hooks";
import { LensRocker } from "./LensRocker";

const FOCUS_MODES = ["auto", "manual"] as const;

export function FocusControls({ cameraId }: { cameraId: string }): ReactNode {
  const { t } = useTranslation();
  const { cameras } = useVenueSession();
  const hasNetwork = useHasNetwork();
  const reportedMode = useQuery({
    queryKey: ["focusMode", cameraId],
    queryFn: () => cameras.readFocusMode(cameraId),
  });
  const [chosenMode, setChosenMode] = useState<FocusMode | null>(null);
  const mode = chosenMode ?? reportedMode.data ?? "unknown";
  useCameraAttachment(cameraId);

  function changeMode(nextMode: FocusMode | "unknown"): void {
    if (nextMode === "unknown") return;
    setChosenMode(nextMode);
    cameras.setFocusMode(cameraId, nextMode).catch((error: unknown) => {
      setChosenMode(chosenMode);
      cameras.reportFailure(error);
    });
  }

  const isUnreadable = mode === "unknown" && reportedMode.isError;
  return (
    <FormSection
      title={t("cameras.focus.title")}
      hint={t(isUnreadable ? "cameras.focus.unknown" : "cameras.focus.hint")}
    >
      <SegmentedChoice<FocusMode | "unknown">
        label={t("cameras.focus.title")}
        options={FOCUS_MODES.map((value) => ({ value, title: t(`cameras.focus.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      <LensRocker cameraId={cameraId} axis="focus" disabled={!hasNetwork || mode !== "manual"} />
    </FormSection>
  );
}
