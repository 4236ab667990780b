import { expect, it } from "vitest";
import { selectMostUrgentWarning } from "../../../src/features/programBar/warnings";
import { buildLiveStatus, buildOutputState } from "../../support/outputState";

const live = buildLiveStatus();
const dropping = buildLiveStatus({ skippedFrames: 10, totalFrames: 30 });
const reconnecting = buildLiveStatus({ phase: "reconnecting" });

it.each([
  [null, { stream: live, record: live }],
  ["lowDisk", { stream: live, record: live, freeDiskSpaceMb: 5119 }],
  ["dropping", { stream: dropping, record: live, freeDiskSpaceMb: 100 }],
  ["recordEnded", { stream: dropping }],
  ["reconnecting", { stream: reconnecting, record: dropping }],
  ["streamEnded", { record: dropping, freeDiskSpaceMb: 100 }],
])("selects %s over any less urgent warning", (expectedWarning, snapshot) => {
  const state = buildOutputState({ stream: live, record: live }, snapshot);
  expect(selectMostUrgentWarning(state)).toBe(expectedWarning);
});
