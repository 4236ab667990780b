import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Callout } from "../../components/Callout";
import { ScrollContent } from "../../components/ScrollContent";
import { StateMessage } from "../../components/StateMessage";
import { useConnectionState } from "../connection/hooks";
import { ObsPendingMessage } from "../connection/ObsPendingMessage";
import { useResource } from "./hooks";
import type { Resource } from "./resource";

interface ResourceContentProps<Snapshot> {
  resource: Resource<Snapshot>;
  /** Replaces the content when the snapshot is an empty list. */
  emptyMessage?: ReactNode;
  children(snapshot: Snapshot, isDisabled: boolean): ReactNode;
}

/** A sheet covers the connection bar, so it says itself why its controls are greyed out. */
function AvailabilityNotice({ hasReadFailed }: { hasReadFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  const isSwitching = useConnectionState((state) => state.isSwitchingCollection);
  const isConnected = useConnectionState((state) => state.status === "connected");
  if (isSwitching) {
    return (
      <Callout
        tone="neutral"
        icon="sync"
        title={t("connection.switchingCollection")}
        message={t("obsTools.switchingMessage")}
      />
    );
  }
  if (isConnected && !hasReadFailed) return null;
  const reason = isConnected ? "readFailed" : "disconnected";
  return (
    <Callout
      tone="warning"
      icon="warning"
      title={t(`obsTools.${reason}Title`)}
      message={t(`obsTools.${reason}Message`)}
    />
  );
}

/** The body of a tool's sheet. It watches `resource`, and shows the loading, failed and disconnected states. */
export function ResourceContent<Snapshot>({
  resource,
  emptyMessage,
  children,
}: ResourceContentProps<Snapshot>): ReactNode {
  const { t } = useTranslation();
  const { snapshot, status } = useResource(resource);
  const isEmpty = Array.isArray(snapshot) && snapshot.length === 0;

  if (isEmpty && status === "current") return emptyMessage;
  if (snapshot === null || isEmpty) {
    if (status !== "failed") return <ObsPendingMessage loadingMessage={t("common.loading")} />;
    return (
      <StateMessage
        icon="warning-outline"
        title={t("obsTools.readFailedTitle")}
        message={t("obsTools.readFailedMessage")}
      />
    );
  }
  return (
    <ScrollContent>
      <AvailabilityNotice hasReadFailed={status === "failed"} />
      {children(snapshot, status !== "current")}
    </ScrollContent>
  );
}
