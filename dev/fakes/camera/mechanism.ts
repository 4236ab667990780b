export interface Pose {
  pan: number;
  tilt: number;
  zoom: number;
}

export type Velocity = Pose & { focus: number };

export const POSE_LIMITS = { pan: 2448, tilt: 1296, zoom: 0x4000 };
export const HOME_POSE: Pose = { pan: 0, tilt: 0, zoom: 0 };

/** Position units per second for each speed step. */
const PAN_TILT_RATE = 50;
const ZOOM_RATE = 900;

export interface Mechanism {
  getPose(): Pose;
  getVelocity(): Velocity;
  isMoving(): boolean;
  drive(velocity: Partial<Velocity>): void;
  /** Arrives at once, and ends the drive of each axis in `target`. */
  moveTo(target: Partial<Pose>): void;
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.round(Math.min(maximum, Math.max(minimum, value)));
}

/** The motors. The pose is computed from elapsed time, so no timer runs. */
export function createMechanism(initialPose: Pose): Mechanism {
  let origin = initialPose;
  let originTime = Date.now();
  let velocity: Velocity = { pan: 0, tilt: 0, zoom: 0, focus: 0 };

  function getPose(): Pose {
    const seconds = (Date.now() - originTime) / 1000;
    return {
      pan: clamp(origin.pan + velocity.pan * PAN_TILT_RATE * seconds, -POSE_LIMITS.pan, POSE_LIMITS.pan),
      tilt: clamp(origin.tilt + velocity.tilt * PAN_TILT_RATE * seconds, -POSE_LIMITS.tilt, POSE_LIMITS.tilt),
      zoom: clamp(origin.zoom + velocity.zoom * ZOOM_RATE * seconds, 0, POSE_LIMITS.zoom),
    };
  }

  function drive(change: Partial<Velocity>): void {
    origin = getPose();
    originTime = Date.now();
    velocity = { ...velocity, ...change };
  }

  return {
    getPose,
    getVelocity: () => velocity,
    isMoving: () => Object.values(velocity).some((value) => value !== 0),
    drive,
    moveTo(target) {
      drive(Object.fromEntries(Object.keys(target).map((axis) => [axis, 0])));
      origin = { ...origin, ...target };
    },
  };
}
