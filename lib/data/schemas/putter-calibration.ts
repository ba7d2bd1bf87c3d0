import * as v from 'valibot';

import type { Table } from '@/lib/data/pages';
import { numberIn } from '@/lib/golf/range-schema';
import { RANGES } from '@/lib/golf/ranges';

import { id, timestamp } from './fields';

const putterCalibrationSchema = v.object({
  id,
  backstrokeIn: numberIn(RANGES.backstrokeIn),
  rollFt: numberIn(RANGES.rollFt),
  stimp: numberIn(RANGES.stimp),
  updatedAt: timestamp,
});

export type PutterCalibration = v.InferOutput<typeof putterCalibrationSchema>;

export const PUTTER_CALIBRATION: Table<PutterCalibration> = {
  name: 'putterCalibration',
  schema: putterCalibrationSchema,
  pages: 1,
};
