import type { AiConsult } from './schemas/ai-consult';
import type { ApproachPlan } from './schemas/approach-plan';
import type { ChipPlan } from './schemas/chip-plan';
import type { recordFields } from './schemas/fields';
import type { PuttReading } from './schemas/putt-reading';

export type { AiConsult, ApproachPlan, ChipPlan, PuttReading };

export type SavedRecord = PuttReading | ChipPlan | ApproachPlan | AiConsult;
export type Tool = SavedRecord['kind'];
export const TOOLS: readonly Tool[] = ['putt', 'chip', 'approach', 'caddy'];
export type RecordOf<T extends Tool> = Extract<SavedRecord, { kind: T }>;

/** A shot and its answer, before Save gives it an id, dates and a note. */
export type Unsaved<R extends SavedRecord> = Omit<R, keyof typeof recordFields>;
