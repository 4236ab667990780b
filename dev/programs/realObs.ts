import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { OBSWebSocket } from "obs-websocket-js/json";
import { LOOPBACK_HOST } from "../fakes/listen";
import {
  createDesktop,
  findFreePort,
  formatIni,
  spawnProgram,
  type Program,
  type RegisterCleanup,
} from "./desktop";

const STARTUP_TIMEOUT_MS = 90_000;
const STARTUP_POLL_INTERVAL_MS = 50;
const OBS_ARGUMENTS = ["--multi", "--disable-updater", "--disable-missing-files-check"];

export interface RealObsOptions {
  password: string;
  /** The first is on program. */
  sceneNames: string[];
  /** Overrides keys of the profile's [SimpleOutput] section. */
  output?: object;
  /** The contents of further scene collections. */
  collectionFiles?: object[];
}

export interface RealObs {
  port: number;
  homeDirectory: string;
  /** Runs a request as if someone had done it at the computer. */
  execute: OBSWebSocket["call"];
  isRunning(): boolean;
  kill(): Promise<void>;
  /** Starts OBS again on the same port and configuration, after `kill`. */
  launch(): Promise<void>;
}

async function writeConfiguration(
  homeDirectory: string,
  port: number,
  { password, output, collectionFiles = [] }: RealObsOptions,
): Promise<void> {
  const configDirectory = path.join(homeDirectory, ".config/obs-studio");
  const profileDirectory = path.join(configDirectory, "basic/profiles/Test");
  const collectionDirectory = path.join(configDirectory, "basic/scenes");
  await mkdir(profileDirectory, { recursive: true });
  await mkdir(collectionDirectory, { recursive: true });
  for (const [index, content] of collectionFiles.entries()) {
    await writeFile(path.join(collectionDirectory, `collection${index}.json`), JSON.stringify(content));
  }
  await writeFile(
    path.join(configDirectory, "global.ini"),
    formatIni({
      // FirstRun=true suppresses the setup wizard.
      General: { FirstRun: true, EnableAutoUpdates: false, ConfirmOnExit: false },
      Basic: { Profile: "Test", ProfileDir: "Test" },
      BasicWindow: { PreviewEnabled: false, SysTrayEnabled: false },
      OBSWebSocket: {
        FirstLoad: false,
        ServerEnabled: true,
        ServerPort: port,
        AuthRequired: true,
        ServerPassword: password,
      },
    }),
  );
  await writeFile(
    path.join(profileDirectory, "basic.ini"),
    formatIni({
      General: { Name: "Test" },
      Video: { BaseCX: 640, BaseCY: 360, OutputCX: 640, OutputCY: 360, FPSType: 1, FPSInt: 15 },
      Output: { Mode: "Simple", RetryDelay: 1, MaxRetries: 3 },
      // With RecQuality=Stream, OBS's default, a recording cannot pause.
      SimpleOutput: {
        FilePath: homeDirectory,
        RecQuality: "Small",
        Preset: "ultrafast",
        VBitrate: 500,
        ...output,
      },
    }),
  );
}

/** Resolves once OBS accepts a connection and has loaded its scene collection. */
async function connectWhenLoaded(port: number, password: string): Promise<OBSWebSocket> {
  const client = new OBSWebSocket();
  for (let elapsedMs = 0; ; elapsedMs += STARTUP_POLL_INTERVAL_MS) {
    try {
      if (!client.identified) await client.connect(`ws://${LOOPBACK_HOST}:${port}`, password);
      const { currentProgramSceneName } = await client.call("GetSceneList");
      if (!currentProgramSceneName) throw new Error("OBS has not loaded its scene collection");
      return client;
    } catch (error) {
      if (elapsedMs >= STARTUP_TIMEOUT_MS) throw error;
      await delay(STARTUP_POLL_INTERVAL_MS);
    }
  }
}

/** Real OBS Studio on a virtual display, killed on cleanup. */
export async function launchRealObs(
  registerCleanup: RegisterCleanup,
  options: RealObsOptions,
): Promise<RealObs> {
  const { homeDirectory, environment } = await createDesktop(registerCleanup);
  const port = await findFreePort();
  await writeConfiguration(homeDirectory, port, options);
  let program: Program;
  let client: OBSWebSocket;

  async function launch(): Promise<void> {
    program = spawnProgram(registerCleanup, "obs", OBS_ARGUMENTS, { env: environment });
    client = await connectWhenLoaded(port, options.password);
  }

  const execute: RealObs["execute"] = (requestType, requestData) => client.call(requestType, requestData);

  await launch();
  for (const [index, sceneName] of options.sceneNames.entries()) {
    if (index === 0) await execute("SetSceneName", { sceneName: "Scene", newSceneName: sceneName });
    else await execute("CreateScene", { sceneName });
  }

  return {
    port,
    homeDirectory,
    execute,
    launch,
    isRunning: () => program.child.exitCode === null && program.child.signalCode === null,
    kill: () => program.kill(),
  };
}
