import { createStore, type StoreApi } from "zustand";
import type { Unsubscribe } from "../../platform/types";
import { ObsRequestError } from "../../protocols/obs/errors";
import type { ObsConnection } from "../connection/obsConnection";
import { selectNextCapture, type Capture, type PictureRequest } from "./schedule";

const JPEG_QUALITY = 40;

export interface PictureState {
  /** The latest data URI of each source. */
  uris: ReadonlyMap<string, string>;
}

export interface PictureController {
  store: StoreApi<PictureState>;
  /** Keeps the source's picture fresh while subscribed. */
  watch(request: PictureRequest): Unsubscribe;
}

/** Takes every screenshot of the app, one at a time: parallel screenshots delay OBS's other responses. */
export function createPictureController(obs: ObsConnection): PictureController {
  const store = createStore<PictureState>(() => ({ uris: new Map() }));
  const requests = new Set<PictureRequest>();
  const history = { requestedAt: new Map<string, number>(), backgroundRequestedAt: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isReady = false;
  let isCapturing = false;

  function setUri(sourceName: string, uri: string | undefined): void {
    const uris = new Map(store.getState().uris);
    if (uris.get(sourceName) === uri) return;
    if (uri === undefined) uris.delete(sourceName);
    else uris.set(sourceName, uri);
    store.setState({ uris });
  }

  function removeSource(sourceName: string): void {
    history.requestedAt.delete(sourceName);
    setUri(sourceName, undefined);
  }

  /** A source can be renamed or deleted while the app is away, with no event to remove its picture. */
  function removeUnwatchedSources(): void {
    const watchedNames = new Set([...requests].map(({ sourceName }) => sourceName));
    for (const sourceName of store.getState().uris.keys()) {
      if (!watchedNames.has(sourceName)) removeSource(sourceName);
    }
  }

  async function capturePicture({ sourceName, width, isBackground }: Capture): Promise<void> {
    isCapturing = true;
    history.requestedAt.set(sourceName, Date.now());
    if (isBackground) history.backgroundRequestedAt = Date.now();
    try {
      const { imageData } = await obs.request("GetSourceScreenshot", {
        sourceName,
        // "jpg" would produce the non-standard media type image/jpg.
        imageFormat: "jpeg",
        imageWidth: width,
        imageCompressionQuality: JPEG_QUALITY,
      });
      // Any other URI would make the image component contact a host.
      setUri(sourceName, imageData.startsWith("data:image/") ? imageData : undefined);
    } catch (error) {
      // The source is gone or cannot be rendered; its last picture must not look live.
      if (error instanceof ObsRequestError) setUri(sourceName, undefined);
    } finally {
      isCapturing = false;
      scheduleCapture();
    }
  }

  function scheduleCapture(): void {
    clearTimeout(timer);
    if (!isReady || isCapturing) return;
    const capture = selectNextCapture(requests, history, Date.now());
    if (capture)
      timer = setTimeout(() => void capturePicture(capture), Math.max(0, capture.dueAt - Date.now()));
  }

  obs.runWhileReady(() => {
    isReady = true;
    history.requestedAt.clear();
    removeUnwatchedSources();
    scheduleCapture();
    return () => {
      isReady = false;
      clearTimeout(timer);
    };
  });
  obs.store.subscribe((state) => {
    if (state.isSwitchingCollection) store.setState({ uris: new Map() });
  });
  obs.onEvent("SceneRemoved", ({ sceneName }) => removeSource(sceneName));
  obs.onEvent("InputRemoved", ({ inputName }) => removeSource(inputName));
  obs.onEvent("SceneNameChanged", ({ oldSceneName }) => removeSource(oldSceneName));
  obs.onEvent("InputNameChanged", ({ oldInputName }) => removeSource(oldInputName));

  return {
    store,
    watch(request) {
      requests.add(request);
      if (!request.isBackground) history.requestedAt.delete(request.sourceName);
      scheduleCapture();
      return () => {
        requests.delete(request);
        scheduleCapture();
      };
    },
  };
}
