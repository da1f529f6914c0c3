import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeTitleBar, Screen, SegmentedControl } from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import { ActivitiesView } from './activities/ActivitiesView';
import { LoadView } from './load/LoadView';

const VIEWS = ['load', 'activities'] as const;

export function ProgressScreen({ route, navigation }: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const view = route.params?.view ?? 'load';
  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.progress')}>
        <SegmentedControl
          label={t('activities.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`activities.views.${value}`) }))}
          value={view}
          onChange={(nextView) => navigation.setParams({ view: nextView })}
        />
      </LargeTitleBar>
      {view === 'load' ? (
        <LoadView onAddActivity={() => navigation.setParams({ view: 'activities' })} />
      ) : (
        <ActivitiesView />
      )}
    </Screen>
  );
}
