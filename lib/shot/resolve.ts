import type { RecordOf, Tool, Unsaved } from '@/lib/data/records';
import type { Outcome } from '@/lib/forms/entry';
import type { FormContext, ToolForm } from '@/lib/forms/tool-form';

import type { ShotState } from './transitions';

export interface ResolvedShot<T extends Tool> {
  outcome: Outcome<Unsaved<RecordOf<T>>>;
  /** The record that saving updates. Changing a shot after its first save starts another. */
  record: RecordOf<T> | null;
  /** Whether that record is for a different shot from the one now in the form. */
  isChanged: boolean;
  /** What updating that record would write. */
  changes: Partial<RecordOf<T>>;
}

/** Sets an open shot beside its record: what to show, and what saving would do. */
export function resolveShot<T extends Tool, Values>(
  form: ToolForm<T, Values>,
  { values, isReopened }: Pick<ShotState<Values>, 'values' | 'isReopened'>,
  record: RecordOf<T> | undefined,
  context: FormContext,
): ResolvedShot<T> {
  const outcome = form.evaluate(values, context);
  const unsaved = { outcome, record: null, isChanged: false, changes: {} };
  if (!record) return unsaved;

  const saved = form.valuesOf(record);
  const isChanged =
    !isEqual(saved, values) && !isEqual(saved, outcome.value && form.valuesOf(outcome.value));
  if (isChanged) {
    const changes = { ...outcome.value } as Partial<RecordOf<T>>;
    return isReopened ? { outcome, record, isChanged, changes } : unsaved;
  }

  const value = isReopened
    ? { ...record, ...form.fillGaps?.(record, context) }
    : { ...record, ...outcome.value, ...form.attachments?.(record) };
  return { outcome: { value }, record, isChanged, changes: differences(record, value) };
}

function differences<Row extends object>(before: Row, after: Row): Partial<Row> {
  const changes: Partial<Row> = {};
  for (const field in after)
    if (!isEqual(before[field], after[field])) changes[field] = after[field];
  return changes;
}

function isEqual(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
