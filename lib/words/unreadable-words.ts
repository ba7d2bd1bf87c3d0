import type { Unreadable } from '@/lib/data/tables';

import { joinList } from './join-list';

const AFFECTED: Record<keyof Unreadable, string> = {
  settings: 'your settings',
  putter: 'your putter calibration',
  clubs: 'some of your clubs',
  putt: 'some saved putts',
  chip: 'some saved chips',
  approach: 'some saved approaches',
  caddy: 'some saved caddy questions',
  handedness: 'your handedness',
  defaultStimp: 'your default stimp',
  units: 'your units',
  stepLengthFt: 'your step length',
  breakEntry: 'your way of reading putts',
  todayStimp: 'today’s stimp',
  levelZero: 'the level’s zero',
  crashReports: 'the crash report switch',
  aiDisclosureAccepted: 'your AI consent',
  dismissedReports: 'the notices that you dismissed',
};

export interface UnreadableReport {
  /** Changes when more is affected, so that a dismissed report comes back. */
  key: string;
  what: string;
}

export function unreadableReports(unreadable: Unreadable): UnreadableReport[] {
  const counts: Partial<Record<string, number>> = unreadable;
  return Object.entries(AFFECTED)
    .filter(([name]) => counts[name])
    .map(([name, what]) => ({ key: `${name}:${counts[name]}`, what }));
}

export function unreadableWords(reports: readonly UnreadableReport[]): string {
  const list = joinList(reports.map(({ what }) => what));
  return `Could not read ${list}: damaged, or from a newer version of the app. Nothing has been overwritten, and everything else is as you left it.`;
}
