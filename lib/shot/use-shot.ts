import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useLayoutEffect, useState } from 'react';

import { useProfile } from '@/lib/data/profile';
import { findRecord, saveRecord, updateRecord, useRecords } from '@/lib/data/record-store';
import type { RecordOf, Tool } from '@/lib/data/records';
import { useTodayStimp } from '@/lib/data/today-stimp';
import type { Change, Patch, ToolForm } from '@/lib/forms/tool-form';
import { useStableCallback } from '@/lib/use-stable-callback';

import { useShotRequests, type ShotRequest } from './requests';
import { resolveShot, type ResolvedShot } from './resolve';
import { newShot, transition, type ShotEvent, type ShotState } from './transitions';

interface SaveOptions {
  note?: string;
  /** Leaves the open record as it is, and adds another. */
  keepBoth?: boolean;
}

/** Its functions keep their identity. */
export interface OpenShot<T extends Tool, Values> extends ShotState<Values>, ResolvedShot<T> {
  /** Changes whenever the tool moves to another shot. */
  resetCount: number;
  change: Change<Values>;
  send: (event: ShotEvent<Values>) => void;
  /** Resolves with the record's id once it is stored. */
  save: (options?: SaveOptions) => Promise<string>;
}

/** The lifecycle of every tool's shot: entered, saved, reopened and left. */
export function useShot<T extends Tool, Values>(form: ToolForm<T, Values>): OpenShot<T, Values> {
  const { tool } = form;
  const { settings, putter, clubs } = useProfile();
  const context = { settings, putter, clubs, todayStimp: useTodayStimp() };
  const [initialValues] = useState(() => newShot(form.blank(context)));
  // Formik validates a frame late, so each field carries its own problem instead (see Entry).
  const { values: shot, setFormikState } = useFormik({ initialValues, onSubmit: () => {} });
  const stored = useRecords(() => findRecord(tool, shot.recordId));
  const resolved = resolveShot(form, shot, stored, context);
  // The id is chosen ahead of the save, so that a retry writes one record.
  const [newId, setNewId] = useState(() => randomUUID());
  const [resetCount, setResetCount] = useState(0);

  const send = useStableCallback((event: ShotEvent<Values>) => {
    setFormikState((state) => ({
      ...state,
      values: transition(state.values, event, form.blank(context)),
    }));
    if (event.type === 'edit' || event.type === 'show') return;
    setNewId(randomUUID());
    if (event.type !== 'saved') setResetCount(resetCount + 1);
  });
  const change = useStableCallback((patch: Patch<Values>) => send({ type: 'edit', patch }));

  const save = useStableCallback(async ({ keepBoth, ...noted }: SaveOptions = {}) => {
    const { outcome, record, changes } = resolved;
    const id = record && !keepBoth ? record.id : newId;
    const now = new Date().toISOString();
    const added = { ...outcome.value, note: '', ...noted, id, createdAt: now, updatedAt: now };
    await (id === newId
      ? saveRecord(added as RecordOf<T>)
      : updateRecord(tool, id, { ...changes, ...noted }));
    send({ type: 'saved', recordId: id, values: shot.values });
    return id;
  });

  const take = useStableCallback((request: ShotRequest) => {
    if (request.type === 'open') {
      const record = findRecord(tool, request.recordId);
      if (record) send({ ...request, values: form.valuesOf(record) });
    } else if (request.type === 'handOver') {
      const own = shot.isReopened ? shot.setAside : shot;
      send({ ...request, patch: { ...(own && form.carriedOver?.(own.values)), ...request.patch } });
    } else if (!(request.keepsEdits && resolved.isChanged)) send(request);
  });
  const requests = useShotRequests((all) => all[tool]);
  useLayoutEffect(() => {
    if (!requests) return;
    useShotRequests.setState({ [tool]: undefined });
    requests.forEach(take);
  }, [requests, take, tool]);

  const deletedId = stored ? null : shot.recordId;
  useLayoutEffect(() => {
    if (deletedId) send({ type: 'deleted' });
  }, [deletedId, send]);

  return { ...shot, ...resolved, resetCount, change, send, save };
}
