import type { Pose } from "../fakes/camera/mechanism";
import { DEMO_PORTS } from "./addresses";

export const DEMO_SHOTS = {
  Wide: { pan: 0, tilt: 0, zoom: 0 },
  Band: { pan: -1377, tilt: -277, zoom: 13440 },
  Pulpit: { pan: 0, tilt: -245, zoom: 14720 },
  Piano: { pan: 1428, tilt: -286, zoom: 14080 },
  Choir: { pan: -700, tilt: -200, zoom: 9000 },
  Font: { pan: 900, tilt: -500, zoom: 15000 },
  Table: { pan: 0, tilt: -450, zoom: 11000 },
  Doors: { pan: 2000, tilt: 100, zoom: 9000 },
} satisfies Record<string, Pose>;

/** One camera per transport. `sceneName` is the stand-in OBS scene that shows it. */
export const DEMO_CAMERAS = (
  [
    {
      name: "Centre",
      transport: "sonyUdp",
      firstPresetNumber: 0,
      sceneName: "Sermon",
      pose: DEMO_SHOTS.Pulpit,
    },
    {
      name: "Stage left",
      transport: "rawUdp",
      firstPresetNumber: 1,
      sceneName: "Worship",
      pose: DEMO_SHOTS.Band,
    },
    { name: "Balcony", transport: "rawTcp", firstPresetNumber: 1, sceneName: "Wide", pose: DEMO_SHOTS.Wide },
  ] as const
).map((camera, index) => ({
  ...camera,
  port: DEMO_PORTS.firstCamera + index,
  sourceName: `${camera.name} camera`,
}));
