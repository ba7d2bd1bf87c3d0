import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/button';
import { IconButton } from '@/components/ui/buttons/icon-button';
import { ListItem } from '@/components/ui/buttons/list-item';
import { Notice } from '@/components/ui/feedback/notice';
import { useWrite } from '@/components/ui/hooks/use-write';
import { DeleteSheet } from '@/components/ui/layout/delete-sheet';
import { Section } from '@/components/ui/layout/section';
import { AppText } from '@/components/ui/text/app-text';
import { acceptStarterBag, deleteClub } from '@/lib/data/clubs';
import { useProfile, useUnits } from '@/lib/data/profile';
import { amount } from '@/lib/format/amounts';
import { longestFirst, STARTER_BAG, type Club } from '@/lib/golf/bag';
import { LIMITS } from '@/lib/golf/ranges';
import { describeClub } from '@/lib/words/club-words';

import { ClubSheet } from './club-sheet';

export function ClubsSection(): ReactElement {
  const clubs = useProfile((profile) => profile.clubs);
  const units = useUnits();
  const { attempt, problem } = useWrite();
  const [editing, setEditing] = useState<{ club: Club | null } | null>(null);
  const [deleting, setDeleting] = useState<Club | null>(null);
  const carry = (club: Pick<Club, 'fullCarryYd'>): string =>
    amount(club.fullCarryYd, 'yards', units);

  return (
    <Section title="Clubs">
      {clubs.length === 0 && (
        <>
          <AppText variant="small">
            Add your own carries, or start from a typical 15–20 handicap bag and adjust it:{' '}
            {STARTER_BAG.map(
              (club) => `${club.name}\u00A0${carry(club).replace(' ', '\u00A0')}`,
            ).join(', ')}
            .
          </AppText>
          <Button
            look="secondary"
            label="Use the starter bag"
            onPress={() => attempt(acceptStarterBag)}
          />
          <Notice tone="error" text={problem} />
        </>
      )}

      <View>
        {longestFirst(clubs).map((club) => (
          <View key={club.id} style={styles.club}>
            <View style={styles.details}>
              <ListItem
                title={club.name}
                detail={describeClub(club, units)}
                onPress={() => setEditing({ club })}
              />
            </View>
            <IconButton
              icon="trash-2"
              label={`Delete ${club.name}`}
              onPress={() => setDeleting(club)}
            />
          </View>
        ))}
      </View>

      {clubs.length < LIMITS.clubs ? (
        <Button
          look="secondary"
          icon="plus"
          label="Add a club"
          onPress={() => setEditing({ club: null })}
        />
      ) : (
        <Notice tone="info" text={`Your bag is full at ${LIMITS.clubs} clubs.`} />
      )}

      {editing && <ClubSheet club={editing.club} onClose={() => setEditing(null)} />}
      {deleting && (
        <DeleteSheet
          title="Delete this club?"
          detail={`${deleting.name} leaves your bag. Saved shots that name it stay as they are.`}
          onDelete={() => deleteClub(deleting.id)}
          onClose={() => setDeleting(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  club: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
});
