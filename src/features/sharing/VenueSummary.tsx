import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import type { Endpoint } from "../../platform/sockets";
import { formatAddress } from "../../shared/validation/address";
import type { SharedVenue } from "./types";

function describeDevice(device: Endpoint & { name: string }): string {
  return `${device.name} · ${formatAddress(device)}`;
}

/** Names every address in the venue, so that the user sees where a password would be sent. */
export function VenueSummary({ venue }: { venue: SharedVenue }): ReactNode {
  const { t } = useTranslation();
  const { slideHost, slidePort } = venue;
  const slideAddress = slideHost && slidePort ? formatAddress({ host: slideHost, port: slidePort }) : "";
  const hiddenCount = venue.hiddenSceneNames.length + venue.hiddenInputNames.length;
  const rows: [icon: IconName, title: string, detail: string][] = [
    ["desktop-outline", t("profiles.obsSection"), formatAddress(venue)],
    ["albums-outline", t("profiles.slideSection"), slideAddress],
    ["videocam-outline", t("tabs.Cameras"), venue.cameras.map(describeDevice).join("\n")],
    ["tv-outline", t("tabs.Projectors"), venue.projectors.map(describeDevice).join("\n")],
    ["flash-outline", t("settings.cues"), venue.cues.map(({ name }) => name).join(", ")],
    [
      "eye-off-outline",
      t("sharing.hiddenItems"),
      hiddenCount > 0 ? t("sharing.hiddenCount", { count: hiddenCount }) : "",
    ],
  ];
  return (
    <RowGroup title={t("sharing.summaryTitle")}>
      {rows.map(
        ([icon, title, detail]) =>
          detail !== "" && <ListRow key={icon} icon={icon} title={title} detail={detail} />,
      )}
    </RowGroup>
  );
}
