import { createHash, randomBytes, randomUUID } from "node:crypto";
import initSqlJs from "sql.js";
import { bindNodeUdp, nodeSockets } from "../../dev/sockets/nodeSockets";
import { createSimulatedDevice } from "../../dev/sockets/simulatedDevice";
import type { DevicePlatform } from "../../src/platform/types";
import { openDatabase } from "../../src/shared/database/database";
import { registerCleanup } from "./cleanup";

export const nodeCryptography = {
  computeDigest: async (algorithm, text, encoding) =>
    createHash(algorithm.replace("-", "")).update(text).digest(encoding),
  createUuid: randomUUID,
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
};

// sql.js, like expo-sqlite, starts with foreign keys off, so a missing PRAGMA fails the tests.
async function openSqlJs(databaseFile?: Uint8Array) {
  const sqlite = new (await initSqlJs()).Database(databaseFile);
  registerCleanup(() => sqlite.close());
  return {
    sqlite,
    execute: async (sql) => void sqlite.exec(sql),
    async query(sql, parameters) {
      const [{ columns, values } = { columns: [], values: [] }] = sqlite.exec(sql, parameters);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },
  };
}

/** A phone for one test: real loopback sockets and SQLite, and a record of what the app did to it. */
export async function createTestDevice({ languageTags = ["en-US"], databaseFile = undefined } = {}) {
  const connection = await openSqlJs(databaseFile);
  const secrets = new Map<string, string>();
  const log = {
    destinations: [],
    udpBindings: [],
    haptics: [],
    sharedTexts: [],
    isKeptAwake: false,
    appearance: null,
  };

  // Tests run in parallel, so each device gets an ephemeral port whatever port the app asks for.
  async function bindUdp(requestedPort, handlers) {
    const socket = await bindNodeUdp(0, handlers);
    log.udpBindings.push({ requestedPort, localPort: socket.localPort });
    return socket;
  }

  const simulated = createSimulatedDevice({ ...nodeSockets, bindUdp }, (endpoint) =>
    log.destinations.push(endpoint),
  );
  const platform: DevicePlatform = {
    ...simulated.platform,
    openDatabase: async () => connection,
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      delete: async (key) => void secrets.delete(key),
    },
    crypto: nodeCryptography,
    shareText: async (text) => void log.sharedTexts.push(text),
    playHaptic: (kind) => log.haptics.push(kind),
    setKeepAwake: (isEnabled) => (log.isKeptAwake = isEnabled),
    setAppearance: (appearance) => (log.appearance = appearance),
    getLanguageTags: () => languageTags,
    appVersion: "1.0.0",
  };

  return {
    ...simulated.controls,
    platform,
    connection,
    secrets,
    log,
    database: await openDatabase(platform),
  };
}
