import type { SavedRecord } from './records';

/** Joins two sets of records by id. Where both have one, the later edit stays. */
export function withLaterEdits(stored: SavedRecord[], incoming: SavedRecord[]): SavedRecord[] {
  const byId = new Map(stored.map((record) => [record.id, record]));
  for (const record of incoming) {
    const rival = byId.get(record.id);
    const isLater = !rival || Date.parse(record.updatedAt) > Date.parse(rival.updatedAt);
    if (isLater) byId.set(record.id, record);
  }
  return [...byId.values()];
}
