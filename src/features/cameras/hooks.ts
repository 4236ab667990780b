import { useFocusEffect } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { startPolling } from "../../shared/async";
import { selectProgramScene } from "../scenes/state";
import { useSceneState } from "../scenes/hooks";
import type { CameraState } from "./controller";
import { getCamerasQueryKey, listCameras } from "./storage";
import type { Camera } from "./types";

const TALLY_POLL_INTERVAL_MS = 900;

function useCameraQuery<Data>(select: (cameras: Camera[]) => Data): UseQueryResult<Data> {
  const { database } = useServices();
  const { profileId } = useVenueSession();
  return useQuery({
    queryKey: getCamerasQueryKey(profileId),
    queryFn: () => listCameras(database, profileId),
    select,
  });
}

export function useCameras(): UseQueryResult<Camera[]> {
  return useCameraQuery((cameras) => cameras);
}

export function useCamera(cameraId: string): UseQueryResult<Camera> {
  return useCameraQuery((cameras) => {
    const camera = cameras.find(({ id }) => id === cameraId);
    if (!camera) throw new Error(`No camera has id ${cameraId}`);
    return camera;
  });
}

export function useCameraState<Slice>(selector: (state: CameraState) => Slice): Slice {
  return useStore(useVenueSession().cameras.store, selector);
}

/** The first camera, until the user chooses another. */
export function useSelectedCamera(cameras: Camera[] = []): Camera | undefined {
  const selectedCameraId = useCameraState((state) => state.selectedCameraId);
  return cameras.find(({ id }) => id === selectedCameraId) ?? cameras[0];
}

/** Lets the calling screen move the camera while it has focus. Blur and unmount stop the camera. */
export function useCameraAttachment(cameraId: string): void {
  const { manual } = useVenueSession().cameras;
  useFocusEffect(useCallback(() => manual.attach(cameraId), [manual, cameraId]));
}

/** Polled, and read again at each scene change: a source can also be shown or hidden within a scene. */
export function useIsSourceOnProgram(sourceName: string | null): boolean {
  const { obs } = useVenueSession();
  const programScene = useSceneState(selectProgramScene);
  const [activeSourceName, setActiveSourceName] = useState<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (sourceName === null || programScene === null) return undefined;
      const readTally = async (): Promise<void> => {
        const response = await obs.request("GetSourceActive", { sourceName }).catch(() => null);
        setActiveSourceName(response?.videoActive === true ? sourceName : null);
      };
      return obs.runWhileReady(() => startPolling(readTally, TALLY_POLL_INTERVAL_MS));
    }, [obs, sourceName, programScene]),
  );
  return sourceName !== null && activeSourceName === sourceName;
}

/** Returns a function that asks, deletes the camera, and resolves to whether it was deleted. */
export function useCameraDeletion(): (camera: Camera) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { cameras } = useVenueSession();
  return async ({ id, name }) => {
    const isConfirmed = await dialogs.confirm({
      title: t("cameras.deleteTitle", { name }),
      message: t("cameras.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    try {
      if (isConfirmed) await cameras.deleteCamera(id);
      return isConfirmed;
    } catch (error) {
      cameras.reportFailure(error);
      return false;
    }
  };
}
