import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useVenueSession } from "../../app/providers/sessionContext";
import { RowGroup } from "../../components/RowGroup";
import { ScrollContent } from "../../components/ScrollContent";
import { VisibilityRow } from "../../components/VisibilityRow";
import { selectIsVisible } from "../../shared/visibility/control";
import { useOpenProfile } from "../profiles/hooks";
import { useSceneState, useSceneVisibility } from "./hooks";
import { SceneBoundary } from "./SceneBoundary";
import { selectSceneNames } from "./state";

function SceneVisibilityRow({ sceneName }: { sceneName: string }): ReactNode {
  const { sceneVisibility } = useVenueSession().obsTools;
  const isVisible = useSceneVisibility((state) => selectIsVisible(state, sceneName));
  return <VisibilityRow name={sceneName} isVisible={isVisible} control={sceneVisibility} />;
}

export function SceneVisibilityList(): ReactNode {
  const { t } = useTranslation();
  const venueName = useOpenProfile().name;
  const sceneNames = useSceneState(selectSceneNames);
  return (
    <SceneBoundary>
      <ScrollContent>
        <RowGroup
          title={t("scenes.visibility.heading")}
          footnote={t("scenes.visibility.footnote", { venueName })}
        >
          {sceneNames.map((sceneName) => (
            <SceneVisibilityRow key={sceneName} sceneName={sceneName} />
          ))}
        </RowGroup>
      </ScrollContent>
    </SceneBoundary>
  );
}
