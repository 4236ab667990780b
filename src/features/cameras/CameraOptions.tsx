import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { Button } from "../../components/Button";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { ScrollContent } from "../../components/ScrollContent";
import { formatAddress } from "../../shared/validation/address";
import { useHasNetwork } from "../connection/hooks";
import { FocusControls } from "./FocusControls";
import { SHOT_EDITOR_ROUTES } from "./ShotTile";
import { findShot, listSlots } from "./slots";
import type { Camera, ShotKind } from "./types";

export function CameraOptions({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { cameras } = useVenueSession();
  const cameraId = camera.id;

  /** The editor replaces this sheet, so that closing it returns to the controls. */
  function openEditor(routeName: string, params: object): void {
    navigation.dispatch(StackActions.replace(routeName, params));
  }

  async function chooseSlot(kind: ShotKind): Promise<void> {
    const choices = listSlots(kind).map((slot) => ({
      id: String(slot),
      label: [t(`cameras.${kind}.title`, { slot }), findShot(camera, kind, slot)?.label]
        .filter(Boolean)
        .join(" · "),
    }));
    const slotId = await dialogs.choose({ title: t(`cameras.${kind}.menuTitle`), choices });
    if (slotId !== null) openEditor(SHOT_EDITOR_ROUTES[kind], { cameraId, slot: Number(slotId) });
  }

  return (
    <ScrollContent>
      <Button
        title={t("cameras.home")}
        icon="home-outline"
        variant="secondary"
        disabled={!useHasNetwork()}
        onPress={() => void cameras.moveHome(cameraId).catch(cameras.reportFailure)}
      />
      <FocusControls cameraId={cameraId} />
      <RowGroup title={t("cameras.shotsHeading")} footnote={t("cameras.shotsFootnote")}>
        <ListRow
          icon="grid-outline"
          title={t("cameras.preset.menuTitle")}
          onPress={() => void chooseSlot("preset")}
        />
        <ListRow
          icon="bookmark-outline"
          title={t("cameras.position.menuTitle")}
          onPress={() => void chooseSlot("position")}
        />
      </RowGroup>
      <RowGroup title={t("cameras.setupHeading")} footnote={t("cameras.setupFootnote")}>
        <ListRow
          icon="create-outline"
          title={t("cameras.editTitle")}
          detail={formatAddress(camera)}
          onPress={() => openEditor("CameraEditor", { cameraId })}
        />
        <ListRow icon="add" title={t("cameras.add")} onPress={() => openEditor("CameraEditor", {})} />
      </RowGroup>
    </ScrollContent>
  );
}
