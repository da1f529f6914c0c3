import { useNavigation } from '@react-navigation/native';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardHeader, Icon } from '@/components/common';
import { SPACE } from '@/theme';

interface TitledRaceCardProps {
  race: PlannedRace;
  /** Muted text after the race's name. */
  detail: string;
  children: ReactNode;
}

/** A card that is titled with `race` and opens its page. */
export function TitledRaceCard({ race, detail, children }: TitledRaceCardProps): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Card onPress={() => navigate('Race', { raceId: race.id })} style={styles.card}>
      <CardHeader title={race.name} detail={detail}>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </CardHeader>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, paddingTop: SPACE.md } });
