import type { ProfileInput } from "../../src/features/profiles/types";

export function buildProfile(overrides: Partial<ProfileInput> = {}): ProfileInput {
  return {
    name: "Main Hall",
    host: "127.0.0.1",
    port: 4455,
    password: null,
    slideHost: null,
    slidePort: null,
    slideUsername: null,
    slidePassword: null,
    lockPin: null,
    ...overrides,
  };
}
