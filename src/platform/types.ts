import type { Sockets } from "./sockets";

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement with bound parameters and returns its rows. */
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** Keys match /^[\w.-]+$/. The store cannot list its keys. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

export interface Cryptography {
  /** Hashes the UTF-8 bytes of `text`. Hexadecimal output is lower case. */
  computeDigest(algorithm: "MD5" | "SHA-256", text: string, encoding: "base64" | "hex"): Promise<string>;
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface NetworkStatus {
  /** True on Wi-Fi and on Ethernet. */
  isOnLocalNetwork: boolean;
  ipAddress: string | null;
}

export interface NetworkMonitor {
  /** The listener receives the current status as soon as it is known, then every change. */
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}

/** "inactive" is iOS only: the app is visible but covered, for example by Control Center. */
export type LifecycleState = "active" | "inactive" | "background";

export interface LifecycleMonitor {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface LocalNetworkPermission {
  /** Shows the system prompt where one exists. Resolves to true on versions without this permission. */
  request(): Promise<boolean>;
  /** Reads the permission without a prompt. */
  check(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface IncomingLinks {
  /** The listener receives each URL that the system opens the app with. The launch URL is delivered once. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export type HapticKind = "tap" | "detent" | "failure";

/** Everything that differs between a phone, the browser preview and a test. */
export interface DevicePlatform {
  sockets: Sockets;
  openDatabase(): Promise<SqlConnection>;
  secrets: SecretStore;
  crypto: Cryptography;
  network: NetworkMonitor;
  lifecycle: LifecycleMonitor;
  localNetworkPermission: LocalNetworkPermission;
  incomingLinks: IncomingLinks;
  /** Shows the system share sheet. Also resolves when the user dismisses it. */
  shareText(text: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Applies to what the system draws for the app, such as the keyboard and the share sheet. */
  setAppearance(appearance: "system" | "light" | "dark"): void;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  appVersion: string;
}
