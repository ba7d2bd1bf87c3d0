import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceStrip } from '@/components/ui/buttons/choice-strip';
import { Notice } from '@/components/ui/feedback/notice';
import { Labeled } from '@/components/ui/fields/labeled';
import { Stepper } from '@/components/ui/fields/stepper';
import { TextField } from '@/components/ui/fields/text-field';
import { Pair } from '@/components/ui/layout/pair';
import { AppText } from '@/components/ui/text/app-text';
import { useUnits } from '@/lib/data/profile';
import { ELEVATION_DIRECTIONS } from '@/lib/format/amounts';
import { CADDY_LABELS, type CaddyValues } from '@/lib/forms/caddy-form';
import type { Change } from '@/lib/forms/tool-form';
import { LIES, TERRAINS } from '@/lib/golf/conditions';
import { LIMITS, RANGES } from '@/lib/golf/ranges';
import { choiceWords, knownGreenWords, WIND_WORDS } from '@/lib/words/caddy-words';

import { PinGrid } from './pin-grid';
import { WindDial } from './wind-dial';

const LIE_CHOICES = LIES.map((value) => ({ value, label: choiceWords(value) }));
const TERRAIN_CHOICES = TERRAINS.map((value) => ({ value, label: choiceWords(value) }));

export function CaddyFields({
  values,
  change,
}: {
  values: CaddyValues;
  change: Change<CaddyValues>;
}): ReactElement {
  const units = useUnits();
  const isCalm = values.windMph === 0;

  return (
    <>
      <Pair>
        <Stepper
          label={CADDY_LABELS.distanceYd}
          range={RANGES.distanceYd}
          value={values.distanceYd}
          onChange={(distanceYd) => change({ distanceYd })}
        />
        <Stepper
          label={CADDY_LABELS.windMph}
          range={RANGES.windMph}
          value={values.windMph}
          onChange={(windMph) => change({ windMph })}
        />
      </Pair>
      <Labeled label="Lie">
        <ChoiceStrip
          label="Lie"
          choices={LIE_CHOICES}
          value={values.lie}
          onChange={(lie) => change({ lie })}
        />
      </Labeled>
      <Labeled label="Terrain underfoot">
        <ChoiceStrip
          label="Terrain"
          choices={TERRAIN_CHOICES}
          value={values.terrain}
          onChange={(terrain) => change({ terrain })}
        />
      </Labeled>
      <Pair>
        <Labeled label="Wind direction">
          <WindDial
            isCalm={isCalm}
            value={values.windDir}
            onChange={(windDir) => change({ windDir })}
          />
          <AppText variant="link" style={styles.chosen}>
            {isCalm ? 'Calm' : WIND_WORDS[values.windDir]}
          </AppText>
        </Labeled>
        <Labeled label="Pin">
          <PinGrid value={values.pinPosition} onChange={(pinPosition) => change({ pinPosition })} />
          <AppText variant="link" style={styles.chosen}>
            {choiceWords(values.pinPosition)}
          </AppText>
        </Labeled>
      </Pair>
      {values.green && (
        <Notice
          tone="info"
          text={knownGreenWords(values.green, units)}
          onDismiss={() => change({ green: null })}
        />
      )}
      <Stepper
        label={CADDY_LABELS.elevationYd}
        range={RANGES.elevationYd}
        directions={ELEVATION_DIRECTIONS}
        value={values.elevationYd}
        onChange={(elevationYd) => change({ elevationYd })}
      />
      <TextField
        label="Notes"
        placeholder="Anything else?"
        multiline
        limit={LIMITS.noteLength}
        value={values.notes}
        onChangeText={(notes) => change({ notes })}
      />
    </>
  );
}

const styles = StyleSheet.create({ chosen: { textAlign: 'center' } });
