import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { ToggleRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { ScrollContent } from "../../components/ScrollContent";
import { AudioInputBoundary } from "./AudioInputBoundary";
import { useAudioState } from "./hooks";
import { selectInputNames, selectIsVisible } from "./state";

function VisibilityRow({ inputName }: { inputName: string }): ReactNode {
  const { t } = useTranslation();
  const { reportFailure } = useServices();
  const { audio } = useVenueSession();
  const isVisible = useAudioState((state) => selectIsVisible(state, inputName));
  return (
    <ToggleRow
      role="checkbox"
      title={inputName}
      icon={isVisible ? "eye-outline" : "eye-off-outline"}
      isChecked={isVisible}
      onChange={(isChecked) =>
        audio.setVisible(inputName, isChecked).catch(() => reportFailure(t("common.saveFailed")))
      }
    />
  );
}

export function VisibilityList(): ReactNode {
  const { t } = useTranslation();
  const venueName = useStore(useVenueSession().profile, (profile) => profile.name);
  const inputNames = useAudioState(useShallow(selectInputNames));
  return (
    <AudioInputBoundary>
      <ScrollContent>
        <RowGroup
          title={t("audio.visibility.heading")}
          footnote={t("audio.visibility.footnote", { venueName })}
        >
          {inputNames.map((inputName) => (
            <VisibilityRow key={inputName} inputName={inputName} />
          ))}
        </RowGroup>
      </ScrollContent>
    </AudioInputBoundary>
  );
}
