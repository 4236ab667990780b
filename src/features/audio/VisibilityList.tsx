import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useVenueSession } from "../../app/providers/sessionContext";
import { RowGroup } from "../../components/RowGroup";
import { ScrollContent } from "../../components/ScrollContent";
import { VisibilityRow } from "../../components/VisibilityRow";
import { selectIsVisible } from "../../shared/visibility/control";
import { AudioInputBoundary } from "./AudioInputBoundary";
import { useAudioState } from "./hooks";
import { selectInputNames } from "./state";

function InputVisibilityRow({ inputName }: { inputName: string }): ReactNode {
  const { audio } = useVenueSession();
  const isVisible = useAudioState((state) => selectIsVisible(state, inputName));
  return <VisibilityRow name={inputName} isVisible={isVisible} control={audio} />;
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
            <InputVisibilityRow key={inputName} inputName={inputName} />
          ))}
        </RowGroup>
      </ScrollContent>
    </AudioInputBoundary>
  );
}
