import { listCountryOptions, type RaceFilter } from '@taperline/domain/races';
import { MAX_NAME_LENGTH, RACE_SPORTS } from '@taperline/domain/records';
import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Column, Row } from '@/components/common';
import { PickerButton, Select, TextBox } from '@/components/forms';
import { formatCalendarDate, formatDateRange } from '@/i18n/dates';
import { SPACE } from '@/theme';
import { DateRangeSheet } from './DateRangeSheet';

export interface RaceFiltersProps {
  filter: RaceFilter;
  onFilterChange: (filter: RaceFilter) => void;
}

const ANY_COUNTRY = '';

function describeDates({ from, to }: RaceFilter, t: TFunction): string {
  if (from && to) return formatDateRange(from, to);
  if (from) return t('races.finder.fromDate', { date: formatCalendarDate(from, 'dayMonth') });
  if (to) return t('races.finder.untilDate', { date: formatCalendarDate(to, 'dayMonth') });
  return t('races.finder.upcoming');
}

function SportChips({ filter, onFilterChange }: RaceFiltersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('races.finder.sport')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...RACE_SPORTS].map((sport) => (
        <Chip
          key={sport ?? 'all'}
          role="radio"
          label={t(`races.finder.sports.${sport ?? 'all'}`)}
          isSelected={filter.sport === sport}
          onPress={() => onFilterChange({ ...filter, sport })}
        />
      ))}
    </ScrollView>
  );
}

export function RaceFilters({ filter, onFilterChange }: RaceFiltersProps): ReactNode {
  const { t } = useTranslation();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const countryOptions = useMemo(
    () => [{ value: ANY_COUNTRY, label: t('races.finder.anyCountry') }, ...listCountryOptions()],
    [t],
  );
  return (
    <>
      <TextBox
        isLabelHidden
        icon="search"
        label={t('races.finder.search')}
        placeholder={t('races.finder.search')}
        value={filter.q ?? ''}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        onChangeText={(q) => onFilterChange({ ...filter, q })}
      />
      <SportChips filter={filter} onFilterChange={onFilterChange} />
      <Row wrap gap="sm">
        <Column style={styles.picker}>
          <PickerButton
            icon="calendar-outline"
            label={t('races.finder.dates')}
            valueText={describeDates(filter, t)}
            placeholder={t('races.finder.dates')}
            onPress={() => setIsDateSheetOpen(true)}
          />
        </Column>
        <Column style={styles.picker}>
          <Select
            isLabelHidden
            isSearchable
            icon="earth-outline"
            label={t('races.finder.country')}
            options={countryOptions}
            value={filter.country ?? ANY_COUNTRY}
            onChange={(country) => onFilterChange({ ...filter, country: country || undefined })}
          />
        </Column>
      </Row>
      {isDateSheetOpen && (
        <DateRangeSheet
          range={filter}
          onChange={({ from, to }) => onFilterChange({ ...filter, from, to })}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The two pickers stack on a narrow phone instead of truncating their values.
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  chipScroller: { marginHorizontal: -SPACE.gutter },
  chips: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
  },
});
