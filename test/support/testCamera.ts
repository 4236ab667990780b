import { startFakeCamera, type FakeCameraOptions } from "../../dev/fakes/camera/fakeCamera";
import type { CameraInput } from "../../src/features/cameras/types";
import { registerCleanup } from "./cleanup";

export async function startTestCamera(options: FakeCameraOptions = {}) {
  const camera = await startFakeCamera(options);
  registerCleanup(camera.stop);
  return camera;
}

export function buildCamera(overrides: Partial<CameraInput> = {}): CameraInput {
  return {
    name: "Centre",
    host: "127.0.0.1",
    port: 52381,
    address: 1,
    transport: "sonyUdp",
    firstPresetNumber: 0,
    isPanInverted: false,
    isTiltInverted: false,
    sourceName: null,
    panSpeed: 12,
    ...overrides,
  };
}
