import type { ReactElement } from 'react';

import { AddClubsLink } from '@/components/calibration/add-clubs-link';
import { Row } from '@/components/ui/layout/row';
import { AppText } from '@/components/ui/text/app-text';
import { useProfile } from '@/lib/data/profile';
import { chipClub, chipNumberFor } from '@/lib/golf/chip';

/** Says so where the rule asks for a club that the bag does not have. */
export function MissingClub({ ratio }: { ratio: number }): ReactElement | null {
  const clubs = useProfile((profile) => profile.clubs);
  const chipNumber = chipNumberFor(ratio);
  if (chipClub(chipNumber, clubs)) return null;

  return (
    <Row>
      <AppText variant="small">No club of yours has chip number {chipNumber}.</AppText>
      <AddClubsLink label="Edit clubs" />
    </Row>
  );
}
