export interface Profile {
  id: string;
  name: string;
  host: string;
  port: number;
  slideHost: string | null;
  slidePort: number | null;
  slideUsername: string | null;
  /** True when a lock PIN is set, whether or not the secret store can be read. */
  isLocked: boolean;
  /** ISO 8601. */
  lastConnectedAt: string | null;
  createdAt: string;
}

export interface ProfileSecrets {
  password: string | null;
  slidePassword: string | null;
  lockPin: string | null;
}

export type ProfileWithSecrets = Profile & ProfileSecrets;

/** What the editor saves. */
export type ProfileInput = Omit<ProfileWithSecrets, "id" | "isLocked" | "lastConnectedAt" | "createdAt">;
