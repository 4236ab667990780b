import type { StepStatus } from "../../components/ProgressStep";

/** In display order. Audio is last because it can have dozens of rows. */
export const CHECK_GROUPS = ["obs", "cameras", "slides", "projectors", "audio"] as const;

export type CheckGroup = (typeof CHECK_GROUPS)[number];

export interface CheckResult {
  /** "waiting" means that the row could not be tested, which does not count as a problem. */
  status: StepStatus;
  detail?: string;
}

export interface CheckRow extends CheckResult {
  group: CheckGroup;
  /** Unique within `group`. */
  id: string;
  title: string;
}

export interface CheckState {
  rows: readonly CheckRow[];
  isFinished: boolean;
}

export type Verdict = Exclude<StepStatus, "waiting">;

export const INITIAL_CHECK_STATE: CheckState = { rows: [], isFinished: false };

/** Replaces the row with the same group and id, or appends `row`. */
export function applyRow(state: CheckState, row: CheckRow): CheckState {
  const index = state.rows.findIndex(({ group, id }) => group === row.group && id === row.id);
  const rows = [...state.rows];
  rows[index < 0 ? rows.length : index] = row;
  return { ...state, rows };
}

export function applyGroupRemoval(state: CheckState, group: CheckGroup): CheckState {
  return { ...state, rows: state.rows.filter((row) => row.group !== group) };
}

export function countRows({ rows }: CheckState, ...statuses: StepStatus[]): number {
  return rows.filter(({ status }) => statuses.includes(status)).length;
}

export function selectVerdict(state: CheckState): Verdict {
  if (!state.isFinished) return "running";
  if (countRows(state, "failed") > 0) return "failed";
  return countRows(state, "warning") > 0 ? "warning" : "done";
}
