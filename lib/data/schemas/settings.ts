import * as v from 'valibot';

import type { Table } from '@/lib/data/pages';
import { HANDS } from '@/lib/golf/putt';
import { numberIn } from '@/lib/golf/range-schema';
import { RANGES } from '@/lib/golf/ranges';
import { UNIT_SYSTEMS } from '@/lib/golf/units';

import { figure, id, timestamp } from './fields';

const settingsSchema = v.object({
  handedness: v.picklist(HANDS),
  defaultStimp: numberIn(RANGES.stimp),
  units: v.picklist(UNIT_SYSTEMS),
  stepLengthFt: numberIn(RANGES.stepLengthFt),
  breakEntry: v.picklist(['length', 'slope']),
  /** It stands in for the default that it was set under, so a new default ends it. */
  todayStimp: v.nullable(
    v.object({ stimp: numberIn(RANGES.stimp), setAt: timestamp, defaultStimp: figure }),
  ),
  /** The slope that this phone reads on level ground. */
  levelZero: v.nullable(v.object({ slopePct: figure, sideSlopePct: figure })),
  crashReports: v.boolean(),
  aiDisclosureAccepted: v.boolean(),
  /** The reports of unreadable data that the golfer has dismissed. */
  dismissedReports: v.array(v.string()),
});

export type Preferences = v.InferOutput<typeof settingsSchema>;
export type SettingName = keyof Preferences;

export const FIRST_RUN_SETTINGS: Preferences = {
  handedness: 'right',
  defaultStimp: 10,
  units: 'imperial',
  stepLengthFt: 3,
  breakEntry: 'length',
  todayStimp: null,
  levelZero: null,
  crashReports: false,
  aiDisclosureAccepted: false,
  dismissedReports: [],
};

export const SETTINGS_ID = 'settings';

/** The one row is checked a setting at a time, in `settingsFromRow`. */
export const SETTINGS: Table<Record<string, unknown> & { id: string }> = {
  name: 'settings',
  schema: v.looseObject({ id }),
  pages: 1,
};

/** A setting that is missing or bad falls back alone. */
export function settingsFromRow(row: Record<string, unknown> = {}): {
  settings: Preferences;
  unreadable: SettingName[];
} {
  const stored = v.keyof(settingsSchema).options.filter((name) => name in row);
  const valid = stored.filter((name) => v.is(settingsSchema.entries[name], row[name]));
  return {
    settings: {
      ...FIRST_RUN_SETTINGS,
      ...Object.fromEntries(valid.map((name) => [name, row[name]])),
    },
    unreadable: stored.filter((name) => !valid.includes(name)),
  };
}
