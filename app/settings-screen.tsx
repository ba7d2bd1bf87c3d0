import type { ReactElement } from 'react';

import { PrivacySettings } from '@/components/settings/privacy-settings';
import { StoredStepper } from '@/components/settings/stored-stepper';
import { ListItem } from '@/components/ui/buttons/list-item';
import { Segmented } from '@/components/ui/buttons/segmented';
import { Labeled } from '@/components/ui/fields/labeled';
import { useGoBack, useNavigate } from '@/components/ui/hooks/use-navigate';
import { useWrite } from '@/components/ui/hooks/use-write';
import { Page } from '@/components/ui/layout/page';
import { Section } from '@/components/ui/layout/section';
import { AppText } from '@/components/ui/text/app-text';
import { useEraseCount } from '@/lib/data/app-data';
import { changeSettings, useProfile, type SettingsChange } from '@/lib/data/profile';
import { RANGES } from '@/lib/golf/ranges';

const HAND_CHOICES = [
  { value: 'right', label: 'Right-handed' },
  { value: 'left', label: 'Left-handed' },
] as const;

const UNIT_CHOICES = [
  { value: 'imperial', label: 'Yards and feet' },
  { value: 'metric', label: 'Meters' },
] as const;

export function SettingsScreen(): ReactElement {
  const settings = useProfile((profile) => profile.settings);
  const eraseCount = useEraseCount();
  const goBack = useGoBack();
  const { attempt, problem } = useWrite();
  const navigate = useNavigate();
  const change = (patch: SettingsChange): void => void attempt(() => changeSettings(patch));

  return (
    <Page title="Settings" onBack={goBack} problem={problem}>
      <ListItem
        title="Calibration"
        detail="Step length, putter and club distances"
        onPress={() => navigate('Calibration')}
      />
      <Labeled label="Handedness">
        <Segmented
          label="Handedness"
          choices={HAND_CHOICES}
          value={settings.handedness}
          onChange={(handedness) => change({ handedness })}
        />
      </Labeled>
      <Labeled label="Units">
        <Segmented
          label="Units"
          choices={UNIT_CHOICES}
          value={settings.units}
          onChange={(units) => change({ units })}
        />
      </Labeled>
      <StoredStepper
        key={eraseCount}
        label="Default stimp"
        range={RANGES.stimp}
        stored={settings.defaultStimp}
        onStore={(defaultStimp) => changeSettings({ defaultStimp })}
      />
      <PrivacySettings onChange={change} />
      <Section title="Rules of Golf">
        <AppText>
          Rule 4.3 bars a device’s advice on line and club during a round played under the Rules.
          This app is for practice and casual play.
        </AppText>
      </Section>
    </Page>
  );
}
