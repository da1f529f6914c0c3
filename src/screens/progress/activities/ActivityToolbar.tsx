import { ACTIVITY_SPORTS, type ActivitySport } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, MenuButton, Row, SPORT_ICON_NAMES, type MenuItem } from '@/components/common';
import { SPACE } from '@/theme';

interface ActivityToolbarProps {
  sport: ActivitySport | undefined;
  addActions: readonly MenuItem[];
  onSportChange: (sport: ActivitySport | undefined) => void;
}

export function ActivityToolbar({
  sport,
  addActions,
  onSportChange,
}: ActivityToolbarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.toolbar}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('activities.list.sport')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[undefined, ...ACTIVITY_SPORTS].map((option) => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? t(`common.sports.${option}`) : t('activities.list.allSports')}
            icon={option && SPORT_ICON_NAMES[option]}
            isLabelHidden={option !== undefined}
            isSelected={option === sport}
            onPress={() => onSportChange(option)}
          />
        ))}
      </ScrollView>
      <MenuButton icon="add" variant="brand" label={t('activities.list.add')} items={addActions} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingRight: SPACE.gutter, paddingBottom: SPACE.sm },
  chips: { gap: SPACE.xs, paddingLeft: SPACE.gutter },
});
