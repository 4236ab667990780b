import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
export const PREVIEW_OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist/preview");

/** Headless mode turns off the DevTools download and Bonjour advertising. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

export function spawnExpo(cliArguments: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

export async function exportPreview(): Promise<void> {
  const expo = spawnExpo(["export", "-p", "web", "--output-dir", PREVIEW_OUTPUT_DIRECTORY, "dev/preview"]);
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
