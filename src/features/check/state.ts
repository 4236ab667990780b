import type { StepStatus } from "../../components/ProgressStep";

/** Audio is last because it can have dozens of rows. */
const CHECK_GROUPS = ["obs", "cameras", "slides", "projectors", "audio"] as const;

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

const SEVERITIES: Partial<Record<StepStatus, number>> = { warning: 1, failed: 2 };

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

function getSeverity({ status }: CheckRow): number {
  return SEVERITIES[status] ?? 0;
}

/** The groups that have rows. Rows stay in place during a run; afterwards problems come first, worst first. */
export function selectSections({ rows, isFinished }: CheckState): { group: CheckGroup; rows: CheckRow[] }[] {
  const orderedRows = CHECK_GROUPS.flatMap((group) => rows.filter((row) => row.group === group));
  if (isFinished) orderedRows.sort((first, second) => getSeverity(second) - getSeverity(first));
  const groups = new Set(orderedRows.map(({ group }) => group));
  return [...groups].map((group) => ({ group, rows: orderedRows.filter((row) => row.group === group) }));
}

export function selectVerdict(state: CheckState): Verdict {
  if (!state.isFinished) return "running";
  if (countRows(state, "failed") > 0) return "failed";
  return countRows(state, "warning") > 0 ? "warning" : "done";
}
