import { afterEach, vi } from "vitest";
import { runCleanups } from "./cleanup";

afterEach(async () => {
  await runCleanups();
  vi.useRealTimers();
});
