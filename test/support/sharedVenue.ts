import { createHash } from "node:crypto";
import { deflateRawSync } from "node:zlib";
import type { SharedVenue } from "../../src/features/sharing/types";

export function buildSharedVenue(overrides = {}): SharedVenue {
  return {
    name: "Capilla Peñón",
    host: "127.0.0.1",
    port: 4455,
    slideHost: "127.0.0.3",
    slidePort: 4316,
    slideUsername: "openlp",
    hasPassword: true,
    hasSlidePassword: true,
    hasLockPin: true,
    cameras: [
      {
        name: "Pulpit",
        host: "127.0.0.4",
        port: 1259,
        address: 1,
        transport: "rawUdp",
        firstPresetNumber: 1,
        isPanInverted: false,
        isTiltInverted: true,
        sourceName: "Camera 1",
        panSpeed: 12,
        presets: [{ slot: 3, label: "Lectern" }],
        positions: [{ slot: 1, label: "Font", pan: -1200, tilt: 80, zoom: 4096, encoding: "4+4" }],
      },
    ],
    projectors: [
      { name: "Left", host: "127.0.0.5", port: 4352, hasPassword: false },
      { name: "Right", host: "127.0.0.6", port: 4352, hasPassword: true },
    ],
    cues: [
      {
        name: "Sermon",
        icon: "book",
        steps: [
          { type: "camera", cameraId: "0", shotKind: "preset", slot: 3 },
          { type: "wait", durationMs: 2000 },
          { type: "mute", inputName: "Band Mix", isMuted: true },
          { type: "volume", inputName: "Pulpit Mic", volumeDb: -6 },
          { type: "scene", sceneName: "Sermon" },
          { type: "slides", action: "blank" },
          { type: "projector", projectorId: "1", action: "mute" },
        ],
      },
    ],
    hiddenInputNames: ["Desktop Audio"],
    hiddenSceneNames: ["Lower Third"],
    ...overrides,
  };
}

/** Follows docs/sharing.md with Node's own codecs, so it shares no code with the app. */
export function buildVenueLink(content: unknown = buildSharedVenue()): string {
  const payload = deflateRawSync(JSON.stringify(content)).toString("base64url");
  return `boothless://venue/1/${payload}/${createHash("sha256").update(payload).digest("hex").slice(0, 8)}`;
}
