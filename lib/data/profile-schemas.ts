import * as v from 'valibot';

import { HANDS } from '@/lib/golf/putt';
import { numberIn, textUpTo } from '@/lib/golf/range-schema';
import { LIMITS, RANGES } from '@/lib/golf/ranges';
import { UNIT_SYSTEMS } from '@/lib/golf/units';

import { stampFields } from './records';

const { id, updatedAt } = stampFields;

export const settingsSchema = v.object({
  id,
  handedness: v.picklist(HANDS),
  defaultStimp: numberIn(RANGES.stimp),
  units: v.picklist(UNIT_SYSTEMS),
  stepLengthFt: numberIn(RANGES.stepLengthFt),
  breakEntry: v.picklist(['length', 'slope']),
  crashReports: v.boolean(),
  aiDisclosureAccepted: v.boolean(),
});

export const putterCalibrationSchema = v.object({
  id,
  backstrokeIn: numberIn(RANGES.backstrokeIn),
  rollFt: numberIn(RANGES.rollFt),
  stimp: numberIn(RANGES.stimp),
  updatedAt,
});

export const clubYardageSchema = v.object({
  id,
  name: v.pipe(textUpTo(LIMITS.clubNameLength), v.minLength(1)),
  chipNumber: v.nullable(numberIn(RANGES.chipNumber)),
  fullCarryYd: numberIn(RANGES.fullCarryYd),
  sortOrder: v.pipe(v.number(), v.integer()),
});

export type Preferences = v.InferOutput<typeof settingsSchema>;
export type PutterCalibration = v.InferOutput<typeof putterCalibrationSchema>;

export const FIRST_RUN_SETTINGS: Preferences = {
  id: 'settings',
  handedness: 'right',
  defaultStimp: 10,
  units: 'imperial',
  stepLengthFt: 3,
  breakEntry: 'length',
  crashReports: false,
  aiDisclosureAccepted: false,
};
