import { delay } from "../../shared/async";
import { getDeviceKey } from "./commands";
import type { CueStep } from "./types";

/** The longest that an unanswered command delays the steps for other devices. */
export const MAX_BLOCKING_MS = 750;

function waitForCompletion(completion: Promise<void>, timeoutMs: number): Promise<void> {
  const timeout = new AbortController();
  void completion.then(() => timeout.abort());
  return delay(timeoutMs, timeout.signal);
}

/**
 * Calls `runStep`, which must not reject, for each step in order. A step starts when the previous one has ended or
 * has blocked for `MAX_BLOCKING_MS`; steps for one device never overlap. No step starts after `signal` aborts.
 * Resolves when every started step has ended.
 */
export async function scheduleSteps(
  steps: readonly CueStep[],
  runStep: (stepIndex: number) => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  const pendingByDevice = new Map<string, Promise<void>>();
  const abortion = new Promise<void>((resolve) => signal.addEventListener("abort", () => resolve()));

  async function runUnlessAborted(stepIndex: number): Promise<void> {
    if (!signal.aborted) await runStep(stepIndex);
  }

  for (const [stepIndex, step] of steps.entries()) {
    if (step.type === "wait") {
      await runUnlessAborted(stepIndex);
      continue;
    }
    const deviceKey = getDeviceKey(step);
    const overdueCommand = pendingByDevice.get(deviceKey);
    const command = overdueCommand?.then(() => runUnlessAborted(stepIndex)) ?? runUnlessAborted(stepIndex);
    const completion = command.then(() => {
      if (pendingByDevice.get(deviceKey) === completion) pendingByDevice.delete(deviceKey);
    });
    pendingByDevice.set(deviceKey, completion);
    // A device that is already overdue does not delay the others a second time.
    if (!overdueCommand) await waitForCompletion(Promise.race([completion, abortion]), MAX_BLOCKING_MS);
  }
  await Promise.all(pendingByDevice.values());
}
