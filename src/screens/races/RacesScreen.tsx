import type { RaceFilter } from '@taperline/domain/races';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeTitleBar, Screen, SegmentedControl } from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import { MyRaces } from './MyRaces';
import { RaceFinder } from './RaceFinder';

const VIEWS = ['find', 'mine'] as const;

export function RacesScreen({ route, navigation }: ScreenProps<'Races'>): ReactNode {
  const { t } = useTranslation();
  const view = route.params?.view ?? 'find';
  // The filter is held here so that it survives a visit to My races.
  const [filter, setFilter] = useState<RaceFilter>({});
  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.races')}>
        <SegmentedControl
          label={t('races.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`races.views.${value}`) }))}
          value={view}
          onChange={(nextView) => navigation.setParams({ view: nextView })}
        />
      </LargeTitleBar>
      {view === 'find' ? (
        <RaceFinder filter={filter} onFilterChange={setFilter} />
      ) : (
        <MyRaces onFindRace={() => navigation.setParams({ view: 'find' })} />
      )}
    </Screen>
  );
}
