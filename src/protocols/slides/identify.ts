import type { Sockets } from "../../platform/sockets";
import { identifyOpenLp } from "../openlp/client";
import { identifyProPresenter } from "../propresenter/client";
import { getSlideFailure } from "./errors";
import type { SlideHttp } from "./http";
import type { SlideClient, SlideServer } from "./types";

/** Returns the client for whichever program answers on `http`. It sends no command and no credentials. */
export async function identifySlideServer(
  http: SlideHttp,
  sockets: Sockets,
  server: SlideServer,
): Promise<SlideClient> {
  try {
    return await identifyOpenLp(http, sockets, server);
  } catch (error) {
    if (getSlideFailure(error) !== "unrecognized") throw error;
    return identifyProPresenter(http);
  }
}
