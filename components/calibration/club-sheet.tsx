import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { ChoiceStrip } from '@/components/ui/buttons/choice-strip';
import { confirmDone } from '@/components/ui/feedback/toast';
import { Labeled } from '@/components/ui/fields/labeled';
import { Stepper } from '@/components/ui/fields/stepper';
import { TextField } from '@/components/ui/fields/text-field';
import { useWrite } from '@/components/ui/hooks/use-write';
import { Sheet } from '@/components/ui/layout/sheet';
import { saveClub } from '@/lib/data/clubs';
import { useUnits } from '@/lib/data/profile';
import { clubProblems, clubValues, type ClubValues } from '@/lib/forms/club-form';
import { isValid, thumbValues } from '@/lib/forms/entry';
import type { Club } from '@/lib/golf/bag';
import { standardClubName } from '@/lib/golf/chip';
import { LIMITS, RANGES } from '@/lib/golf/ranges';

const CHIP_CHOICES = [
  { value: null, label: 'None' },
  ...thumbValues(RANGES.chipNumber, 'imperial').map((value) => ({
    value,
    label: value < 10 ? String(value) : `${value} (${standardClubName(value)})`,
  })),
];

interface ClubSheetProps {
  /** Null adds a club. */
  club: Club | null;
  onClose: () => void;
}

export function ClubSheet({ club, onClose }: ClubSheetProps): ReactElement {
  const units = useUnits();
  const [id] = useState(() => club?.id ?? randomUUID());
  const { attempt, problem } = useWrite();
  const form = useFormik<ClubValues>({
    initialValues: clubValues(club, units),
    validate: clubProblems,
    async onSubmit({ name, fullCarryYd, chipNumber }) {
      if (!isValid(fullCarryYd)) return;
      if (!(await attempt(() => saveClub(id, { name: name.trim(), fullCarryYd, chipNumber }))))
        return;
      confirmDone('Club saved');
      onClose();
    },
  });
  const { values, touched, errors, setFieldValue } = form;

  return (
    <Sheet
      title={club ? 'Edit club' : 'Add a club'}
      problem={problem}
      holdsOpen={form.dirty}
      onClose={onClose}
      actions={
        <>
          <Button look="secondary" label="Cancel" onPress={onClose} />
          <Button
            label="Save club"
            disabled={!isValid(values.fullCarryYd)}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <TextField
        label="Name"
        placeholder="7i, PW, 56°"
        autoCapitalize="none"
        autoCorrect={false}
        limit={LIMITS.clubNameLength}
        value={values.name}
        problem={touched.name ? errors.name : undefined}
        onChangeText={(name) => setFieldValue('name', name)}
        onBlur={() => form.setFieldTouched('name')}
      />
      <Stepper
        label="Full-swing carry"
        range={RANGES.fullCarryYd}
        value={values.fullCarryYd}
        onChange={(carry) => setFieldValue('fullCarryYd', carry)}
      />
      <Labeled label="Chip number, for the Rule of 12">
        <ChoiceStrip
          label="Chip number"
          choices={CHIP_CHOICES}
          value={values.chipNumber}
          onChange={(chipNumber) => setFieldValue('chipNumber', chipNumber)}
        />
      </Labeled>
    </Sheet>
  );
}
