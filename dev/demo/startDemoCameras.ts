import { startFakeCamera, type FakeCamera } from "../fakes/camera/fakeCamera";
import { POSE_LIMITS, type Pose } from "../fakes/camera/mechanism";
import type { FakeObs } from "../fakes/obs/fakeObs";
import { STAGE_SIZE, type StageView } from "../fakes/obs/renderPicture";
import { DEMO_CAMERAS, DEMO_SHOTS } from "./demoCameras";

const FULL_ZOOM_WIDTH = 384;

export interface DemoCameras {
  /** In the order of `DEMO_CAMERAS`. */
  devices: FakeCamera[];
  stop(): Promise<void>;
}

function toStageView({ pan, tilt, zoom }: Pose): StageView {
  const width = STAGE_SIZE.width - (STAGE_SIZE.width - FULL_ZOOM_WIDTH) * (zoom / POSE_LIMITS.zoom);
  const centerX = (STAGE_SIZE.width / 2) * (1 + pan / POSE_LIMITS.pan);
  const centerY = (STAGE_SIZE.height / 2) * (1 - tilt / POSE_LIMITS.tilt);
  return { left: centerX - width / 2, top: centerY - (width * 9) / 32, width };
}

export async function startDemoCameras(host: string, obs: FakeObs): Promise<DemoCameras> {
  const devices: FakeCamera[] = [];
  for (const { name, transport, port, pose, firstPresetNumber, sceneName, sourceName } of DEMO_CAMERAS) {
    const onPacket = (packet: string): void => console.log(`Camera ${name}: ${packet}`);
    const camera = await startFakeCamera({ host, port, transport, pose, onPacket });
    Object.values(DEMO_SHOTS).forEach((shot, index) =>
      camera.memory.presets.set(index + firstPresetNumber, shot),
    );
    await obs.execute("CreateInput", { sceneName, inputName: sourceName, inputKind: "v4l2_input" });
    for (const pictureName of [sourceName, sceneName]) {
      obs.pictures.setPicture(pictureName, () => toStageView(camera.getPose()));
    }
    devices.push(camera);
  }
  return {
    devices,
    async stop() {
      await Promise.all(devices.map((camera) => camera.stop()));
    },
  };
}
