import * as desktop from "../../dev/programs/desktop";
import { registerCleanup } from "./cleanup";

export { findFreePort, formatIni } from "../../dev/programs/desktop";

// Programs and desktops end with the test.
export const spawnProgram = desktop.spawnProgram.bind(null, registerCleanup);
export const createDesktop = desktop.createDesktop.bind(null, registerCleanup);
