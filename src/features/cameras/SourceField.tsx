import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { FormSection } from "../../components/form/FormSection";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { requireArray, requireRecord, requireString } from "../../shared/json";
import { useIsObsReady, useObsFailureToast } from "../connection/hooks";
import type { CameraFields } from "./form";

const AUDIO_ONLY_KIND = /audio|wasapi|pulse|alsa|jack|sndio|oss_/;
/** OBS allows no empty source name. */
const NO_SOURCE_ID = "";

function parseVideoInputNames(inputs: unknown): string[] {
  return requireArray(inputs, "inputs")
    .map((input) => requireRecord(input, "input"))
    .filter(({ inputKind }) => !AUDIO_ONLY_KIND.test(String(inputKind)))
    .map(({ inputName }) => requireString(inputName, "inputName"));
}

/** Links the camera to an OBS input or scene. */
export function SourceField(): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { obs, scenes } = useVenueSession();
  const isObsReady = useIsObsReady();
  const reportObsFailure = useObsFailureToast();
  const { value, onChange } = useController<CameraFields, "sourceName">({ name: "sourceName" }).field;

  async function chooseSource(): Promise<void> {
    const inputNames = parseVideoInputNames((await obs.request("GetInputList")).inputs);
    const sceneNames = scenes.store.getState().confirmed?.sceneNames ?? [];
    const choiceId = await dialogs.choose<string>({
      title: t("cameras.source"),
      choices: [
        { id: NO_SOURCE_ID, label: t("cameras.noSource"), icon: "close-circle-outline" },
        ...inputNames.map((name) => ({ id: name, label: name, icon: "videocam-outline" as const })),
        ...sceneNames.map((name) => ({ id: name, label: name, icon: "grid-outline" as const })),
      ],
    });
    if (choiceId !== null) onChange(choiceId === NO_SOURCE_ID ? null : choiceId);
  }

  return (
    <FormSection
      title={t("cameras.sourceSection")}
      hint={t(isObsReady ? "cameras.sourceHint" : "cameras.sourceOffline")}
    >
      <RowGroup>
        <ListRow
          icon="link-outline"
          title={t("cameras.source")}
          detail={value ?? t("cameras.noSource")}
          disabled={!isObsReady}
          onPress={() => reportObsFailure(chooseSource())}
        />
      </RowGroup>
    </FormSection>
  );
}
