import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "../../components/Button";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { ScrollContent } from "../../components/ScrollContent";
import { StateMessage } from "../../components/StateMessage";
import { PermissionMessage } from "../connection/PermissionMessage";
import { useDiscovery } from "./hooks";
import type { ObsHost } from "./probe";
import { ScanProgress } from "./ScanProgress";

interface DiscoveryPanelProps {
  /** `obsHost` is undefined when the user chooses to type the address. */
  onSelect(obsHost?: ObsHost): void;
}

export function DiscoveryPanel({ onSelect }: DiscoveryPanelProps): ReactNode {
  const { t } = useTranslation();
  const discovery = useDiscovery();
  const status = useStore(discovery.store, (state) => state.status);
  const obsHosts = useStore(discovery.store, (state) => state.obsHosts);
  const retryAction = { title: t("discovery.searchAgain"), onPress: discovery.scan };
  const typeButton = <Button variant="plain" title={t("discovery.typeAddress")} onPress={() => onSelect()} />;

  if (status === "permissionDenied") return <PermissionMessage onGranted={discovery.scan} />;
  if (status === "noNetwork") {
    return (
      <StateMessage
        icon="wifi"
        title={t("connection.noWifi")}
        message={t("discovery.noNetworkMessage")}
        action={retryAction}
      >
        {typeButton}
      </StateMessage>
    );
  }
  if (status === "finished" && obsHosts.length === 0) {
    return (
      <StateMessage
        icon="search"
        title={t("discovery.emptyTitle")}
        message={t("discovery.emptyMessage")}
        action={retryAction}
      >
        {typeButton}
      </StateMessage>
    );
  }
  return (
    <ScrollContent>
      <ScanProgress discovery={discovery} status={status} />
      {obsHosts.length > 0 && (
        <RowGroup title={t("discovery.resultsTitle")} footnote={t("discovery.resultsFootnote")}>
          {obsHosts.map((obsHost) => (
            <ListRow
              key={obsHost.host}
              icon="desktop-outline"
              title={obsHost.host}
              detail={t(obsHost.isPasswordRequired ? "discovery.passwordRequired" : "discovery.noPassword")}
              onPress={() => onSelect(obsHost)}
            />
          ))}
        </RowGroup>
      )}
    </ScrollContent>
  );
}
