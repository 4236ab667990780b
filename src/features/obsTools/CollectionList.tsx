import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { Callout } from "../../components/Callout";
import { ToggleRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { useOutputState } from "../output/hooks";
import { selectIsStreamingOrRecording } from "../output/selectors";
import { OutputActiveError } from "./errors";
import { useToolFailureToast } from "./hooks";
import { ResourceContent } from "./ResourceContent";

export function CollectionList(): ReactNode {
  const { t } = useTranslation();
  const { dialogs, toasts } = useServices();
  const { obsTools, output } = useVenueSession();
  const isLive = useOutputState(selectIsStreamingOrRecording);
  const toastOnFailure = useToolFailureToast();

  async function confirmAndSwitch(name: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("obsTools.collections.confirmTitle", { name }),
      message: t("obsTools.collections.confirmMessage"),
      confirmLabel: t("obsTools.collections.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Only the event-driven state knows of an output that is still starting; OBS's status reports it as idle.
    if (selectIsStreamingOrRecording(output.store.getState())) throw new OutputActiveError();
    await obsTools.collections.switchCollection(name);
    toasts.show(t("obsTools.collections.switched", { name }), "healthy");
  }

  return (
    <ResourceContent resource={obsTools.collections}>
      {({ names, currentName }, isDisabled) => (
        <>
          {isLive && (
            <Callout
              tone="warning"
              icon="radio-outline"
              title={t("obsTools.collections.liveTitle")}
              message={t("obsTools.collections.liveMessage")}
            />
          )}
          <RowGroup footnote={t("obsTools.collections.footnote")}>
            {names.map((name) => (
              <ToggleRow
                key={name}
                role="radio"
                icon="albums-outline"
                title={name}
                isChecked={name === currentName}
                disabled={isDisabled || (isLive && name !== currentName)}
                onChange={(isChecked) => isChecked && toastOnFailure(confirmAndSwitch(name))}
              />
            ))}
          </RowGroup>
        </>
      )}
    </ResourceContent>
  );
}
