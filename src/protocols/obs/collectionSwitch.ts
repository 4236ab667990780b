import { ObsUnavailableError } from "./errors";
import type { Message } from "./messages";
import type { RequestChannel } from "./requestChannel";

export const COLLECTION_SWITCH_TIMEOUT_MS = 60_000;
const SWITCH_REQUEST_TYPE = "SetCurrentSceneCollection";

export interface CollectionSwitch {
  /** Throws when `message` must not be sent now: a request during a switch can crash OBS. */
  requireSendable(message: Message): void;
  /** Records the event with which OBS begins or ends a switch, whoever requested it. */
  setAnnounced(isAnnounced: boolean): void;
  request(sceneCollectionName: string): Promise<void>;
}

/** A switch lasts until OBS has announced its end and, when this client requested it, has also responded. */
export function createCollectionSwitch(
  channel: RequestChannel,
  onChange: (isSwitching: boolean) => void,
): CollectionSwitch {
  let isAnnounced = false;
  let isRequested = false;

  return {
    requireSendable({ payload }) {
      if (isAnnounced || (isRequested && payload.requestType !== SWITCH_REQUEST_TYPE)) {
        throw new ObsUnavailableError("switching scene collection");
      }
    },
    setAnnounced(nextIsAnnounced) {
      isAnnounced = nextIsAnnounced;
      onChange(isAnnounced || isRequested);
    },
    async request(sceneCollectionName) {
      if (isAnnounced || isRequested) throw new ObsUnavailableError("switching scene collection");
      isRequested = true;
      onChange(true);
      try {
        // OBS runs requests on a thread pool, so an earlier one could still be running during the switch.
        await channel.waitForPendingRequests();
        await channel.requestWithTimeout(COLLECTION_SWITCH_TIMEOUT_MS, SWITCH_REQUEST_TYPE, {
          sceneCollectionName,
        });
      } finally {
        isRequested = false;
        // Reporting an announced switch again would restart its timeout.
        if (!isAnnounced) onChange(false);
      }
    },
  };
}
