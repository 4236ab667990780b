import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useVenueSession } from "../../app/providers/sessionContext";
import { ListRow, ToggleRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { DurationControl } from "./DurationControl";
import { useToolFailureToast } from "./hooks";
import { ResourceContent } from "./ResourceContent";

export function TransitionOptions(): ReactNode {
  const { t } = useTranslation();
  const { transitions } = useVenueSession().obsTools;
  const toastOnFailure = useToolFailureToast();
  return (
    <ResourceContent resource={transitions}>
      {({ names, currentName, durationMs }, isDisabled) => (
        <>
          <RowGroup title={t("obsTools.transition.type")} footnote={t("obsTools.transition.footnote")}>
            {names.map((name) => (
              <ToggleRow
                key={name}
                role="radio"
                title={name}
                isChecked={name === currentName}
                disabled={isDisabled}
                onChange={() => toastOnFailure(transitions.selectTransition(name))}
              />
            ))}
          </RowGroup>
          <RowGroup title={t("obsTools.transition.duration")}>
            {durationMs === null ? (
              <ListRow
                icon="timer-outline"
                title={t("obsTools.transition.fixedTitle")}
                detail={t("obsTools.transition.fixedDetail")}
              />
            ) : (
              <DurationControl
                durationMs={durationMs}
                isDisabled={isDisabled}
                onChange={(nextDurationMs) => toastOnFailure(transitions.setDuration(nextDurationMs))}
              />
            )}
          </RowGroup>
        </>
      )}
    </ResourceContent>
  );
}
