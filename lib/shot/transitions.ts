import type { Patch } from '@/lib/forms/tool-form';

/** The shot that a tool has open. */
export interface ShotState<Values> {
  values: Values;
  /** The record that it was opened from, or last saved as. */
  recordId: string | null;
  isReopened: boolean;
  hasUnsavedEdits: boolean;
  /** Whether the tool's result page stands in front of its form. */
  showsResult: boolean;
  /** The golfer's own shot, while a record or a hand-over has taken its place. */
  setAside: ShotState<Values> | null;
}

export type ShotEvent<Values> =
  | { type: 'edit'; patch: Patch<Values> }
  | { type: 'show'; showsResult: boolean }
  | { type: 'saved'; recordId: string; values: Values }
  | { type: 'open'; recordId: string; values: Values }
  | { type: 'handOver'; patch: Partial<Values> }
  | { type: 'next' | 'restore' | 'close' | 'deleted' | 'erased' };

export function newShot<Values>(values: Values): ShotState<Values> {
  return {
    values,
    recordId: null,
    isReopened: false,
    hasUnsavedEdits: false,
    showsResult: false,
    setAside: null,
  };
}

export function transition<Values>(
  shot: ShotState<Values>,
  event: ShotEvent<Values>,
  blank: Values,
): ShotState<Values> {
  const restored = shot.setAside ?? newShot(blank);
  const own = shot.isReopened ? restored : shot;
  const halfEntered = own.hasUnsavedEdits ? own : null;

  switch (event.type) {
    case 'edit': {
      const patch = typeof event.patch === 'function' ? event.patch(shot.values) : event.patch;
      return {
        ...shot,
        values: { ...shot.values, ...patch },
        hasUnsavedEdits: true,
        showsResult: false,
      };
    }
    case 'show':
      return { ...shot, showsResult: event.showsResult };
    case 'saved':
      // The golfer may have moved on while the write was under way.
      if (event.values !== shot.values) return shot;
      return { ...shot, recordId: event.recordId, hasUnsavedEdits: false };
    case 'open': {
      const { recordId, values } = event;
      return { ...newShot(values), recordId, isReopened: true, showsResult: true, setAside: own };
    }
    case 'handOver': {
      // A shot whose result has been seen is played. Its lie must not pass to the next one.
      const base = halfEntered && !halfEntered.showsResult ? halfEntered : newShot(blank);
      return {
        ...base,
        values: { ...base.values, ...event.patch },
        recordId: null,
        setAside: halfEntered,
      };
    }
    case 'next':
      return (shot.isReopened && halfEntered) || newShot(blank);
    case 'restore':
      return restored;
    case 'close':
      return shot.isReopened ? { ...own, showsResult: false } : shot;
    case 'deleted':
      if (shot.isReopened && !shot.hasUnsavedEdits) return own;
      return { ...shot, recordId: null, isReopened: false };
    case 'erased':
      return newShot(blank);
  }
}
