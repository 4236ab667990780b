import { memo, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP } from "../../app/theme";
import type { IconName } from "../../components/Icon";
import { ToggleRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { StateMessage } from "../../components/StateMessage";
import { useSceneState } from "../scenes/hooks";
import { SceneBoundary } from "../scenes/SceneBoundary";
import { selectIsStudioMode } from "../scenes/state";
import { useChosenScene, useToolFailureToast } from "./hooks";
import { ResourceContent } from "./ResourceContent";
import { ScenePicker } from "./ScenePicker";
import { getSceneItemId, type SceneItem, type SceneSources } from "./sceneSources";

interface SourceRowProps extends SceneItem {
  sources: SceneSources;
  isGroupHidden: boolean;
  isDisabled: boolean;
}

function getSourceIcon({ kind, isEnabled }: SceneItem): IconName {
  if (kind === "input") return isEnabled ? "eye-outline" : "eye-off-outline";
  return kind === "group" ? "folder-outline" : "grid-outline";
}

const SourceRow = memo(function SourceRow({
  sources,
  isGroupHidden,
  isDisabled,
  ...item
}: SourceRowProps): ReactNode {
  const { t } = useTranslation();
  const toastOnFailure = useToolFailureToast();
  const { groupName, kind } = item;

  function getDetail(): string | undefined {
    if (groupName !== null)
      return t(`obsTools.sources.${isGroupHidden ? "inHiddenGroup" : "inGroup"}`, { groupName });
    return kind === "input" ? undefined : t(`obsTools.sources.${kind}`);
  }

  return (
    <View style={groupName !== null && styles.groupMember}>
      <ToggleRow
        role="switch"
        icon={getSourceIcon(item)}
        title={item.sourceName}
        detail={getDetail()}
        isChecked={item.isEnabled}
        disabled={isDisabled}
        onChange={(isEnabled) => toastOnFailure(sources.setEnabled(item, isEnabled))}
      />
    </View>
  );
});

function SourceRows({ sceneName }: { sceneName: string }): ReactNode {
  const { t } = useTranslation();
  const { obsTools } = useVenueSession();
  const isStudioMode = useSceneState(selectIsStudioMode);
  const sources = useMemo(() => obsTools.createSceneSources(sceneName), [obsTools, sceneName]);
  return (
    <ResourceContent
      resource={sources}
      emptyMessage={
        <StateMessage
          icon="layers-outline"
          title={t("obsTools.sources.emptyTitle")}
          message={t("obsTools.sources.emptyMessage")}
        />
      }
    >
      {(items, isDisabled) => (
        <RowGroup
          footnote={t(isStudioMode ? "obsTools.sources.studioFootnote" : "obsTools.sources.footnote")}
        >
          {items.map((item) => (
            <SourceRow
              key={getSceneItemId(item)}
              {...item}
              sources={sources}
              isGroupHidden={items.some(
                ({ sourceName, isEnabled }) => sourceName === item.groupName && !isEnabled,
              )}
              isDisabled={isDisabled}
            />
          ))}
        </RowGroup>
      )}
    </ResourceContent>
  );
}

export function SceneSourceList(): ReactNode {
  const [sceneName, chooseScene] = useChosenScene();
  return (
    <SceneBoundary>
      {sceneName !== null && (
        <>
          <ScenePicker sceneName={sceneName} onChoose={chooseScene} />
          <SourceRows sceneName={sceneName} />
        </>
      )}
    </SceneBoundary>
  );
}

const styles = StyleSheet.create({
  groupMember: { paddingLeft: GAP.xl },
});
