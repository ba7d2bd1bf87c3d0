import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ClubsSection } from '@/components/calibration/clubs-section';
import { PutterSection } from '@/components/calibration/putter-section';
import { StoredStepper } from '@/components/settings/stored-stepper';
import { useGoBack } from '@/components/ui/hooks/use-navigate';
import { Page } from '@/components/ui/layout/page';
import { Section } from '@/components/ui/layout/section';
import { AppText } from '@/components/ui/text/app-text';
import type { Routes } from '@/constants/routes';
import { useEraseCount } from '@/lib/data/app-data';
import { changeSettings, useProfile } from '@/lib/data/profile';
import { RANGES } from '@/lib/golf/ranges';

export function CalibrationScreen({
  route,
}: BottomTabScreenProps<Routes, 'Calibration'>): ReactElement {
  const { settings, putter } = useProfile();
  const eraseCount = useEraseCount();
  const goBack = useGoBack();
  const clubsFirst = route.params?.clubsFirst ?? false;

  return (
    <Page key={eraseCount} title="Calibration" onBack={goBack}>
      {clubsFirst && <ClubsSection />}
      <Section title="Pacing">
        <AppText variant="small">Walk ten ordinary steps, measure them and divide by ten.</AppText>
        <StoredStepper
          label="Step length"
          range={RANGES.stepLengthFt}
          stored={settings.stepLengthFt}
          onStore={(stepLengthFt) => changeSettings({ stepLengthFt })}
        />
      </Section>
      <PutterSection key={putter?.updatedAt} />
      {!clubsFirst && <ClubsSection />}
    </Page>
  );
}
