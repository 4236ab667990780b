import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../components/IconButton";
import { QueryContent } from "../components/QueryContent";
import { CameraConsole } from "../features/cameras/CameraConsole";
import { useCameras, useSelectedCamera } from "../features/cameras/hooks";
import { NoCamerasMessage } from "../features/cameras/NoCamerasMessage";
import { VenueTabLayout } from "./VenueTabLayout";

export function CamerasScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCameras();
  const camera = useSelectedCamera(query.data);
  const menuButton = camera && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t("common.moreFor", { name: camera.name })}
      onPress={() => navigation.navigate("CameraOptions", { cameraId: camera.id })}
    />
  );
  return (
    <VenueTabLayout title={t("tabs.Cameras")} headerAction={menuButton}>
      <QueryContent query={query}>
        {(cameras) => (camera ? <CameraConsole cameras={cameras} camera={camera} /> : <NoCamerasMessage />)}
      </QueryContent>
    </VenueTabLayout>
  );
}
