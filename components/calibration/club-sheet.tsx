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
import { Pair } from '@/components/ui/layout/pair';
import { Sheet } from '@/components/ui/layout/sheet';
import { saveClub } from '@/lib/data/clubs';
import { useProfile, useUnits } from '@/lib/data/profile';
import { clubOf, clubProblems, clubValues, type ClubValues } from '@/lib/forms/club-form';
import { isValid, thumbValues } from '@/lib/forms/entry';
import type { Club, SwingLength } from '@/lib/golf/bag';
import { standardClubName } from '@/lib/golf/chip';
import { CLUB_KINDS } from '@/lib/golf/club-names';
import { LIMITS, RANGES } from '@/lib/golf/ranges';
import { choiceWords } from '@/lib/words/caddy-words';

import { PartSwingField } from './part-swing-field';

const KIND_CHOICES = CLUB_KINDS.map((value) => ({ value, label: choiceWords(value) }));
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
  const others = useProfile((profile) => profile.clubs).filter((each) => each.id !== id);
  const { attempt, problem } = useWrite();
  const form = useFormik<ClubValues>({
    initialValues: clubValues(club, units),
    validate: (entered) => clubProblems(entered, others),
    async onSubmit(entered) {
      if (!(await attempt(() => saveClub(id, clubOf(entered))))) return;
      confirmDone('Club saved');
      onClose();
    },
  });
  const { values, touched, errors, setFieldValue } = form;
  const { kind, chipNumber, fullCarryYd } = clubOf(values);

  const partSwingField = (length: SwingLength): ReactElement => (
    <PartSwingField
      length={length}
      fullCarryYd={fullCarryYd}
      value={values[length]}
      problem={errors[length]}
      onChange={(carry) => setFieldValue(length, carry)}
    />
  );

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
      <Labeled label="Kind">
        <ChoiceStrip
          label="Kind"
          choices={KIND_CHOICES}
          value={kind}
          onChange={(chosen) => setFieldValue('kind', chosen)}
        />
      </Labeled>
      <Labeled label="Chip number, for the Rule of 12">
        <ChoiceStrip
          label="Chip number"
          choices={CHIP_CHOICES}
          value={chipNumber}
          onChange={(chosen) => setFieldValue('chipNumber', chosen)}
        />
      </Labeled>
      {kind === 'wedge' && (
        <Pair>
          {partSwingField('threeQuarter')}
          {partSwingField('half')}
        </Pair>
      )}
    </Sheet>
  );
}
