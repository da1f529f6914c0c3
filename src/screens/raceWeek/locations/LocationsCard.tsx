import type { SavedLocation } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseMap } from '@/components/charts';
import { Column, ListRow, Text } from '@/components/common';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { SectionCard } from '../SectionCard';
import { LocationSheet } from './LocationSheet';
import { getPinLabel, listLocationMarkers, type RaceMapContent } from './raceMap';

function PinLabel({ locationIndex }: { locationIndex: number }): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.pin}>
      <Text variant="micro" weight={800} style={styles.pinText}>
        {getPinLabel(locationIndex)}
      </Text>
    </Column>
  );
}

export function LocationsCard(content: RaceMapContent): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sheet, setSheet] = useState<{ location?: SavedLocation } | null>(null);
  const { locations, courses } = content;
  const credit = courses.find((course) => course.credit)?.credit;

  return (
    <SectionCard
      title={t('raceWeek.locations.title')}
      count={String(locations.length)}
      addLabel={t('raceWeek.locations.add')}
      onAdd={() => setSheet({})}
      emptyMessage={locations.length === 0 && t('raceWeek.locations.empty')}
    >
      {(locations.length > 0 || courses.length > 0) && (
        <View style={styles.map}>
          <CourseMap
            courses={courses}
            credit={credit}
            markers={listLocationMarkers(locations)}
            height={180}
          />
        </View>
      )}
      {locations.map((location, index) => (
        <ListRow
          key={location.id}
          leading={<PinLabel locationIndex={index} />}
          title={location.name}
          hint={t(`raceWeek.locations.categories.${location.category}`)}
          onPress={() => setSheet({ location })}
        />
      ))}
      {sheet && (
        <LocationSheet content={content} location={sheet.location} onClose={() => setSheet(null)} />
      )}
    </SectionCard>
  );
}

const useStyles = defineStyles((colors) => ({
  map: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  pin: { minWidth: 24, minHeight: 24, borderRadius: RADIUS.round, backgroundColor: colors.text },
  pinText: { color: colors.page },
}));
