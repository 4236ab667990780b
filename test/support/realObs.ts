import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { connectOperator } from "./obsOperator";
import { createDesktop, findFreePort, formatIni, spawnProgram } from "./realPrograms";
import { OBS_PASSWORD } from "./testObs";
import { waitUntil } from "./waitUntil";

const STARTUP_TIMEOUT_MS = 45_000;

async function writeConfiguration(
  homeDirectory: string,
  port: number,
  output: object,
  collectionFiles: object[],
) {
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
        ServerPassword: OBS_PASSWORD,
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

/**
 * Real OBS Studio with the stand-in's default scenes, killed after the test.
 * `output` overrides keys of the profile's [SimpleOutput] section. `collectionFiles` are the contents of further
 * scene collections.
 */
export async function startRealObs({
  sceneNames = ["Welcome", "Wide", "Sermon"],
  output = {},
  collectionFiles = [],
} = {}) {
  const { homeDirectory, environment } = await createDesktop();
  const port = await findFreePort();
  await writeConfiguration(homeDirectory, port, output, collectionFiles);
  let program;
  let operator;

  async function launch() {
    program = spawnProgram("obs", ["--multi", "--disable-updater", "--disable-missing-files-check"], {
      env: environment,
    });
    operator = await waitUntil(() => connectOperator(port), STARTUP_TIMEOUT_MS);
    await waitUntil(async () => {
      const { currentProgramSceneName } = await operator.execute("GetSceneList");
      if (!currentProgramSceneName) throw new Error("OBS has not loaded its scene collection");
    }, STARTUP_TIMEOUT_MS);
  }

  await launch();
  await operator.execute("SetSceneName", { sceneName: "Scene", newSceneName: sceneNames[0] });
  for (const sceneName of sceneNames.slice(1)) await operator.execute("CreateScene", { sceneName });

  return {
    port,
    homeDirectory,
    execute: (requestType, requestData = undefined) => operator.execute(requestType, requestData),
    isRunning: () => program.child.exitCode === null && program.child.signalCode === null,
    kill: () => program.kill(),
    /** Starts OBS again on the same port and configuration, after `kill`. */
    launch,
  };
}
