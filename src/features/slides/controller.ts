import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand";
import type { SessionScope } from "../../app/venueSession";
import type { Unsubscribe } from "../../platform/types";
import { getSlideFailure, SlideError } from "../../protocols/slides/errors";
import type { SlideClient, SlideSnapshot } from "../../protocols/slides/types";
import { delay } from "../../shared/async";
import { createOptimisticControl } from "../../shared/optimisticControl";
import { createSlideConnection } from "./connection";
import { probeSlideServer, type SlideProbeResult } from "./probe";
import { getOffsetIndex, getSlideServer, INITIAL_SLIDE_STATE, type SlideState } from "./state";

/** Both programs acknowledge a command before they have applied it. */
const APPLY_DELAY_MS = 200;

type Command = (client: SlideClient) => Promise<void>;

/** Commands need no watcher, run in call order, and reject with a SlideError. */
export interface SlideController {
  store: StoreApi<SlideState>;
  /** Keeps `store` current while subscribed. */
  watch(): Unsubscribe;
  retry(): void;
  showNextSlide(): Promise<void>;
  showPreviousSlide(): Promise<void>;
  /** `index` is zero-based within the live item. */
  showSlide(index: number): Promise<void>;
  showItem(itemId: string): Promise<void>;
  setBlank(isBlank: boolean): Promise<void>;
  probeServer(signal?: AbortSignal): Promise<SlideProbeResult>;
}

export function createSlideController(scope: SessionScope): SlideController {
  const store = createStore<SlideState>(() => INITIAL_SLIDE_STATE);
  const connection = createSlideConnection(scope, store);
  const commandMutex = new Mutex();
  let lastError: SlideError | null = null;
  let latestMoveId = 0;

  function sendCommand(command: Command): Promise<void> {
    const errorAtCall = lastError;
    return commandMutex.runExclusive(async () => {
      // A command queued behind one that failed would arrive seconds late, so it fails with it.
      if (lastError !== errorAtCall) throw lastError;
      try {
        await command(await connection.getClient());
      } catch (error) {
        lastError = new SlideError(getSlideFailure(error), String(error));
        throw lastError;
      }
    });
  }

  async function readBack(isApplied: (snapshot: SlideSnapshot) => boolean): Promise<void> {
    await connection.refresh();
    const { snapshot, isCurrent } = store.getState();
    if (!isCurrent || (snapshot && isApplied(snapshot))) return;
    await delay(APPLY_DELAY_MS);
    await connection.refresh();
  }

  async function moveToSlide(pendingIndex: number | null, command: Command): Promise<void> {
    const moveId = ++latestMoveId;
    store.setState({ pendingIndex });
    try {
      await sendCommand(command);
      if (moveId === latestMoveId) await readBack(({ liveIndex }) => liveIndex === pendingIndex);
    } finally {
      if (moveId === latestMoveId) store.setState({ pendingIndex: null });
    }
  }

  const blankControl = createOptimisticControl<boolean>({
    showPending: (pendingBlank) => store.setState({ pendingBlank }),
    send: (isBlank) => sendCommand((client) => client.setBlank(isBlank)),
    readBack: (isBlank) => readBack((snapshot) => snapshot.isBlank === isBlank),
  });

  return {
    store,
    watch: connection.watch,
    retry: connection.retry,
    showNextSlide: () =>
      moveToSlide(getOffsetIndex(store.getState(), 1), (client) => client.moveSlide("next")),
    showPreviousSlide: () =>
      moveToSlide(getOffsetIndex(store.getState(), -1), (client) => client.moveSlide("previous")),
    showSlide: (index) => moveToSlide(index, (client) => client.showSlide(index)),
    showItem: (itemId) => sendCommand((client) => client.showItem(itemId)),
    setBlank: blankControl.set,
    probeServer: (signal) =>
      probeSlideServer(scope.services.platform.sockets, getSlideServer(scope.profile.getState()), signal),
  };
}
