import { AI_CONSULTS } from './schemas/ai-consult';
import { APPROACH_PLANS } from './schemas/approach-plan';
import { CHIP_PLANS } from './schemas/chip-plan';
import { CLUB_YARDAGES } from './schemas/club-yardage';
import { PUTT_READINGS } from './schemas/putt-reading';
import { PUTTER_CALIBRATION } from './schemas/putter-calibration';
import { SETTINGS, type SettingName } from './schemas/settings';

export const TABLES = {
  settings: SETTINGS,
  putter: PUTTER_CALIBRATION,
  clubs: CLUB_YARDAGES,
  putt: PUTT_READINGS,
  chip: CHIP_PLANS,
  approach: APPROACH_PLANS,
  caddy: AI_CONSULTS,
};

/** How many rows and pages could not be read, by the table or the single setting affected. */
export type Unreadable = Partial<Record<keyof typeof TABLES | SettingName, number>>;
