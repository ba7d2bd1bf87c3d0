import { create } from 'zustand';

import type { ShotConditions } from '@/lib/golf/conditions';

import type { RecordOf, SavedRecord, Tool } from './records';

export type HandedShot = Pick<ShotConditions, 'distanceYd' | 'elevationYd'>;

interface OpenShot<T extends Tool> {
  /** Changes with each opening. The tool's form is keyed on it, so it starts afresh. */
  opening: number;
  reopened: RecordOf<T> | null;
  /** What another tool passed on to start this shot with. */
  handed?: HandedShot;
}

type OpenShots = { [T in Tool]: OpenShot<T> } & {
  /** The green speed last set on a new shot. It lasts until the app closes. */
  todayStimp: number | null;
  /** Changes when all data is deleted. Forms that belong to no tool are keyed on it. */
  era: number;
};

let openings = 0;

/** What each tool has open. Nothing here is stored. */
export const useOpenShots = create<OpenShots>(() => allClosed());

export function startNewShot(tool: Tool): void {
  useOpenShots.setState({ [tool]: blank() });
}

export function reopenRecord(record: SavedRecord): void {
  useOpenShots.setState({ [record.kind]: { ...blank(), reopened: record } });
}

export function handToCaddy(handed: HandedShot): void {
  useOpenShots.setState({ caddy: { ...blank(), handed } });
}

/** Leaves a half-entered shot as it is, but never a saved one open to be overwritten. */
export function leaveSavedShot(tool: Tool, onlyId?: string): void {
  const { reopened } = useOpenShots.getState()[tool];
  if (reopened && (onlyId === undefined || reopened.id === onlyId)) startNewShot(tool);
}

export function setTodayStimp(todayStimp: number | null): void {
  useOpenShots.setState({ todayStimp });
}

export function closeAllShots(): void {
  useOpenShots.setState(allClosed());
}

function allClosed(): OpenShots {
  return {
    putt: blank(),
    chip: blank(),
    approach: blank(),
    caddy: blank(),
    todayStimp: null,
    era: ++openings,
  };
}

function blank(): { opening: number; reopened: null } {
  return { opening: ++openings, reopened: null };
}
