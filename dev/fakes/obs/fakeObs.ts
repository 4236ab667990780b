import type { ListenOptions } from "../listen";
import { createCollectionModule, type CollectionModule, type SceneCollection } from "./collections";
import { createInputModule, DEFAULT_INPUTS, type InputModule } from "./inputs";
import { RequestFailure, type Fields, type ModuleContext, type RequestHandler } from "./module";
import { createOutputModule, type OutputModule } from "./outputs";
import { createPictureModule, type PictureModule } from "./pictures";
import { createObsProtocol, type ObsProtocol } from "./protocol";
import type { renderJpeg } from "./renderPicture";
import { createSceneModule, type SceneModule } from "./scenes";
import { startObsServer, type ObsServer } from "./server";

export interface FakeObsOptions extends ListenOptions, Partial<SceneCollection> {
  /** Empty turns authentication off. */
  password?: string;
  /** The name of the collection that `sceneNames`, `inputs` and `sceneItems` describe. */
  collectionName?: string;
  otherCollections?: Record<string, SceneCollection>;
  /** Replaces the JPEG encoder, which runs in real time on another thread. */
  renderPicture?: typeof renderJpeg;
}

export interface FakeObs extends ObsServer, ObsProtocol {
  scenes: SceneModule;
  inputs: InputModule;
  outputs: OutputModule;
  pictures: PictureModule;
  collections: CollectionModule;
  /** Runs a request as if someone had done it at the computer. It is not added to `requests`. */
  execute(requestType: string, requestData?: Fields): Promise<Fields>;
  /** Replaces every scene and input. Returns the function that ends the switch. */
  beginCollectionSwitch(collection: SceneCollection): () => void;
  /** Like OBS's Exit button: reports everything as removed, then closes the sockets and stops. */
  exit(): Promise<void>;
}

/** A stand-in for OBS Studio 29 with obs-websocket 5.1, quirks included. */
export async function startFakeObs(
  options: FakeObsOptions = {},
  startServer = startObsServer,
): Promise<FakeObs> {
  const { password = "", sceneNames = ["Welcome", "Wide", "Sermon"], collectionName = "Untitled" } = options;
  const initialCollection = {
    sceneNames,
    inputs: options.inputs ?? DEFAULT_INPUTS,
    sceneItems: options.sceneItems,
  };
  const timers = new Set<NodeJS.Timeout>();
  const protocol = createObsProtocol(password, handleRequest);
  const server = await startServer(options, protocol.acceptClient);
  const context: ModuleContext = {
    emit: protocol.emit,
    schedule(callback, delayMs) {
      const timer = setTimeout(() => {
        timers.delete(timer);
        callback();
      }, delayMs);
      timers.add(timer);
      return () => {
        timers.delete(timer);
        clearTimeout(timer);
      };
    },
  };

  const scenes = createSceneModule(context);
  const inputs = createInputModule(context, scenes);
  const outputs = createOutputModule(context);
  const pictures = createPictureModule(
    (name) => scenes.hasScene(name) || inputs.hasInput(name),
    options.renderPicture,
  );
  const collections = createCollectionModule(
    context,
    { [collectionName]: initialCollection, ...options.otherCollections },
    loadCollection,
  );
  const handlers: Record<string, RequestHandler> = {
    ...scenes.handlers,
    ...inputs.handlers,
    ...outputs.handlers,
    ...pictures.handlers,
    ...collections.handlers,
  };

  function handleRequest(requestType: string, requestData: Fields): ReturnType<RequestHandler> {
    const handler = handlers[requestType];
    if (!handler) throw new RequestFailure(204);
    return handler(requestData);
  }

  function loadCollection(collection: SceneCollection): void {
    scenes.load(collection.sceneNames);
    scenes.items.load(collection.sceneItems ?? {});
    inputs.load(collection.inputs ?? []);
  }

  function stop(): Promise<void> {
    timers.forEach(clearTimeout);
    return server.stop();
  }

  loadCollection(initialCollection);

  return {
    ...server,
    ...protocol,
    scenes,
    inputs,
    outputs,
    pictures,
    collections,
    stop,
    execute: async (requestType, requestData = {}) => (await handleRequest(requestType, requestData)) ?? {},
    beginCollectionSwitch(collection) {
      protocol.emit("CurrentSceneCollectionChanging", { sceneCollectionName: "Previous" });
      loadCollection(collection);
      return () => protocol.emit("CurrentSceneCollectionChanged", { sceneCollectionName: "Next" });
    },
    exit() {
      loadCollection({ sceneNames: [] });
      protocol.emit("ExitStarted");
      server.disconnectClients(1001);
      return stop();
    },
  };
}
