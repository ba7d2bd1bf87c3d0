import { useFormik } from 'formik';
import { useCallback, useState } from 'react';

export interface LiveForm<Values> {
  values: Values;
  /** Whether the values differ from the ones that the form opened with. */
  isEdited: boolean;
  /** Keeps its identity, so a control re-renders only when its own value changes. */
  change: (patch: Partial<Values> | ((values: Values) => Partial<Values>)) => void;
}

/**
 * A form whose answer follows every change. Formik validates a frame late, which would leave an
 * old answer beside a new input, so each field carries its own problem instead (see Entry).
 */
export function useLiveForm<Values extends object>(open: () => Values): LiveForm<Values> {
  const [initialValues] = useState(open);
  const { values, dirty, setFormikState } = useFormik({ initialValues, onSubmit: () => {} });

  const change = useCallback<LiveForm<Values>['change']>(
    (patch) =>
      setFormikState((state) => ({
        ...state,
        values: { ...state.values, ...(typeof patch === 'function' ? patch(state.values) : patch) },
      })),
    [setFormikState],
  );

  return { values, isEdited: dirty, change };
}
