import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { networkInterfaces, tmpdir } from "node:os";
import path from "node:path";
import type { Readable } from "node:stream";
import which from "which";
import { listen } from "../fakes/listen";

/** The owner runs the registered cleanups in reverse order. */
export type RegisterCleanup = (cleanup: () => unknown) => void;

export interface Program {
  child: ChildProcess;
  kill(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts a program that is killed on cleanup. It refuses to run where the network is reachable. */
export function spawnProgram(
  registerCleanup: RegisterCleanup,
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): Program {
  if (Object.keys(networkInterfaces()).some((interfaceName) => interfaceName !== "lo")) {
    throw new Error(`${command} must run in a loopback-only network namespace; see dev/programs/isolate.sh`);
  }
  const child = spawn(which.sync(command), commandArguments, { stdio: "ignore", ...options });
  const exited = once(child, "exit");
  async function kill(signal: NodeJS.Signals = "SIGKILL"): Promise<void> {
    child.kill(signal);
    await exited;
  }
  registerCleanup(kill);
  return { child, kill };
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listen(server, {});
  await once(server.close(), "close");
  return port;
}

/** A virtual display and an empty home directory. Returns the environment for a Qt program. */
export async function createDesktop(
  registerCleanup: RegisterCleanup,
): Promise<{ homeDirectory: string; environment: NodeJS.ProcessEnv }> {
  const homeDirectory = await mkdtemp(path.join(tmpdir(), "boothless-"));
  registerCleanup(() => rm(homeDirectory, { recursive: true, force: true, maxRetries: 5 }));
  const xvfbArguments = [
    "-displayfd",
    "1",
    "-screen",
    "0",
    "1280x800x24",
    "-nolisten",
    "tcp",
    "-nolisten",
    "unix",
  ];
  const xvfb = spawnProgram(registerCleanup, "Xvfb", xvfbArguments, { stdio: ["ignore", "pipe", "ignore"] });
  registerCleanup(() => xvfb.kill("SIGTERM"));
  const [displayNumber] = await once(xvfb.child.stdout as Readable, "data");
  const environment = {
    NODE_ENV: process.env.NODE_ENV,
    PATH: process.env.PATH,
    HOME: homeDirectory,
    XDG_RUNTIME_DIR: homeDirectory,
    TMPDIR: homeDirectory,
    DISPLAY: `:${String(displayNumber).trim()}`,
    LANG: "C.UTF-8",
    LIBGL_ALWAYS_SOFTWARE: "1",
    QT_QPA_PLATFORM: "xcb",
    DBUS_SESSION_BUS_ADDRESS: "disabled:",
  };
  return { homeDirectory, environment };
}

export function formatIni(sections: Record<string, Record<string, unknown>>): string {
  return Object.entries(sections)
    .flatMap(([section, values]) => [
      `[${section}]`,
      ...Object.entries(values).map(([key, value]) => `${key}=${value}`),
    ])
    .join("\n")
    .concat("\n");
}
