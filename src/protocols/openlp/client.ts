import type { Sockets } from "../../platform/sockets";
import type { SlideHttp } from "../slides/http";
import type { SlideClient, SlideServer } from "../slides/types";
import { openOpenLpFeed, SYSTEM_PATH } from "./feed";
import { createLogin } from "./login";
import { parseSystemInfo } from "./messages";

/** Rejects unless the server has OpenLP's API version 2, which OpenLP 3 introduced. */
export async function identifyOpenLp(
  http: SlideHttp,
  sockets: Sockets,
  server: SlideServer,
): Promise<SlideClient> {
  const { isLoginRequired } = parseSystemInfo(await http.readJson(SYSTEM_PATH));
  const { logIn, sendCommand } = createLogin(http, server);

  return {
    program: "OpenLP",
    openFeed: (onChange) => openOpenLpFeed({ sockets, endpoint: server, logIn, onChange }),
    checkLogin: async () => (isLoginRequired ? logIn() : "notRequired"),
    moveSlide: (action) => sendCommand("controller/progress", { action }),
    showSlide: (index) => sendCommand("controller/show", { id: index }),
    // `service/progress` is avoided: it moves from the row selected on the computer, not from the live item.
    showItem: (itemId) => sendCommand("service/show", { id: itemId }),
    setBlank: (isBlank) => sendCommand("core/display", { display: isBlank ? "blank" : "show" }),
  };
}
