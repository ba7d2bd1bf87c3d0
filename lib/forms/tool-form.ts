import type { RecordOf, Tool, Unsaved } from '@/lib/data/records';
import type { Preferences } from '@/lib/data/schemas/settings';
import type { Club } from '@/lib/golf/bag';
import type { PutterReference } from '@/lib/golf/putt';

import type { Outcome } from './entry';

/** What a form knows beyond its own values. */
export interface FormContext {
  settings: Preferences;
  putter: PutterReference | null;
  clubs: readonly Club[];
  todayStimp: number;
}

export type Patch<Values> = Partial<Values> | ((values: Values) => Partial<Values>);

/** Keeps its identity, so a control re-renders only when its own value changes. */
export type Change<Values> = (patch: Patch<Values>) => void;

/** All that a tool adds to the shot lifecycle. */
export interface ToolForm<T extends Tool, Values> {
  tool: T;
  blank: (context: FormContext) => Values;
  valuesOf: (shot: Unsaved<RecordOf<T>>) => Values;
  evaluate: (values: Values, context: FormContext) => Outcome<Unsaved<RecordOf<T>>>;
  /** What a reopened record takes from today's profile, such as a stroke that it was saved without. */
  fillGaps?: (record: RecordOf<T>, context: FormContext) => Partial<RecordOf<T>>;
  /** What a record holds that no evaluation gives. It lasts while the shot is the same. */
  attachments?: (record: RecordOf<T>) => Partial<RecordOf<T>>;
  /** The values that outlast a finished shot when another tool hands over the next. */
  carriedOver?: (values: Values) => Partial<Values>;
}
