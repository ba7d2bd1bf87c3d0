import { create } from 'zustand';

import { useEraseCount } from '@/lib/data/app-data';
import { TOOLS, type SavedRecord, type Tool } from '@/lib/data/records';
import type { ToolForm } from '@/lib/forms/tool-form';

export type ShotRequest =
  | { type: 'open'; recordId: string }
  | { type: 'handOver'; patch: object }
  | { type: 'close' | 'erased'; keepsEdits?: boolean };

/** What other screens have asked of each tool. A tool takes its requests once it is mounted. */
export const useShotRequests = create<Partial<Record<Tool, ShotRequest[]>>>(() => ({}));

useEraseCount.subscribe(() => TOOLS.forEach((tool) => request(tool, { type: 'erased' })));

export function openRecord({ kind, id }: SavedRecord): void {
  request(kind, { type: 'open', recordId: id });
}

/** Starts a shot in another tool. What the golfer had half entered there is kept. */
export function handOver<T extends Tool, Values>(
  to: ToolForm<T, Values>,
  patch: Partial<Values>,
): void {
  request(to.tool, { type: 'handOver', patch });
}

/** For a link to a tool, which must never land on a reopened record. */
export function closeRecord(tool: Tool): void {
  request(tool, { type: 'close' });
}

export function closeUneditedRecords(): void {
  TOOLS.forEach((tool) => request(tool, { type: 'close', keepsEdits: true }));
}

function request(tool: Tool, next: ShotRequest): void {
  useShotRequests.setState((all) => ({ [tool]: [...(all[tool] ?? []), next] }));
}
