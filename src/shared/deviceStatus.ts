import { createStore, type StoreApi } from "zustand";
import type { LifecycleState, NetworkStatus } from "../platform/types";

export interface DeviceStatus extends NetworkStatus {
  lifecycle: LifecycleState;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

export function createDeviceStatusStore(): DeviceStatusStore {
  return createStore<DeviceStatus>(() => ({ isOnLocalNetwork: true, ipAddress: null, lifecycle: "active" }));
}
