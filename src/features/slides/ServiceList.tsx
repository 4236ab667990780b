import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useVenueSession } from "../../app/providers/sessionContext";
import { Badge } from "../../components/Badge";
import { Callout } from "../../components/Callout";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { useCanControlSlides, useSlideFailureToast, useSlideState } from "./hooks";
import { ITEM_ICONS } from "./itemIcons";

interface ServiceListProps {
  title?: string;
  /** Called when an item is tapped, without waiting for the server. */
  onSelect?(): void;
}

/** OpenLP's service. Tapping an item sends it live. */
export function ServiceList({ title, onSelect }: ServiceListProps): ReactNode {
  const { t } = useTranslation();
  const { slides } = useVenueSession();
  const items = useSlideState((state) => state.snapshot?.serviceItems);
  const liveItemId = useSlideState((state) => state.snapshot?.item?.id);
  const canControl = useCanControlSlides();
  const toastOnFailure = useSlideFailureToast();

  function selectItem(itemId: string): void {
    // Showing the live item again would jump back to its first slide.
    if (itemId !== liveItemId) toastOnFailure(slides.showItem(itemId));
    onSelect?.();
  }

  if (!items?.length) {
    return (
      <Callout
        tone="neutral"
        title={t("slides.emptyServiceTitle")}
        message={t("slides.emptyServiceMessage")}
      />
    );
  }
  return (
    <RowGroup title={title} footnote={t("slides.serviceHint")}>
      {items.map((item) => (
        <ListRow
          key={item.id}
          icon={ITEM_ICONS[item.kind]}
          title={item.title || t("slides.untitled")}
          detail={t(item.id === liveItemId ? "slides.liveNow" : `slides.kind.${item.kind}`)}
          trailing={item.id === liveItemId ? <Badge kind="program" text={t("slides.badge.live")} /> : null}
          disabled={!canControl}
          onPress={() => selectItem(item.id)}
        />
      ))}
    </RowGroup>
  );
}
