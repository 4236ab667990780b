import { openDatabase } from "../../src/shared/database/database";

export interface StorageCall {
  /** Counts SQL statements and secret-store calls together, from 0. */
  index: number;
  target: "sql" | "secrets";
  /** The SQL text, or the name of the secret store's method. */
  operation: string;
}

/**
 * Opens the device's database again, so that each later call for which `isFailing` is true rejects without effect.
 * Ids are sequential, so two runs of one write produce equal rows.
 */
export async function openFaultyDatabase(
  { platform, connection },
  isFailing: (call: StorageCall) => boolean,
) {
  const calls: StorageCall[] = [];
  let isOpen = false;
  let idCount = 0;

  function interceptMethods(owner, methodNames: string[], target: StorageCall["target"]) {
    const interceptMethod =
      (methodName) =>
      async (...parameters) => {
        if (isOpen) {
          const call = {
            index: calls.length,
            target,
            operation: target === "sql" ? parameters[0] : methodName,
          };
          calls.push(call);
          if (isFailing(call)) throw new Error(`Injected failure at call ${call.index}: ${call.operation}`);
        }
        return owner[methodName](...parameters);
      };
    return Object.fromEntries(methodNames.map((methodName) => [methodName, interceptMethod(methodName)]));
  }

  const database = await openDatabase({
    openDatabase: async () => interceptMethods(connection, ["execute", "query"], "sql"),
    secrets: interceptMethods(platform.secrets, ["get", "set", "delete"], "secrets"),
    crypto: { ...platform.crypto, createUuid: () => `id-${(idCount += 1)}` },
  });
  isOpen = true;
  return { database, calls };
}
