import type { GenericSchema } from 'valibot';

import type { Table } from './pages';
import { clubYardageSchema, putterCalibrationSchema, settingsSchema } from './profile-schemas';
import { aiConsultSchema, approachPlanSchema, chipPlanSchema, puttReadingSchema } from './records';

const RECORD_PAGES = 64;

// A table's name and page count decide where its rows live: changing either changes the format.
export const TABLES = {
  settings: table('settings', settingsSchema, 1),
  putter: table('putterCalibration', putterCalibrationSchema, 1),
  clubs: table('clubYardages', clubYardageSchema, 1),
  putt: table('puttReadings', puttReadingSchema, RECORD_PAGES),
  chip: table('chipPlans', chipPlanSchema, RECORD_PAGES),
  approach: table('approachPlans', approachPlanSchema, RECORD_PAGES),
  caddy: table('aiConsults', aiConsultSchema, RECORD_PAGES),
};

function table<Row>(name: string, schema: GenericSchema<unknown, Row>, pages: number): Table<Row> {
  return { name, schema, pages };
}
