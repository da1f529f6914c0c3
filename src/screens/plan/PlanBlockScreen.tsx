import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Button,
  PAGE_CONTENT_STYLE,
  Screen,
  ScreenBody,
  TitleBar,
  UnavailableScreen,
} from '@/components/common';
import { useActivePlan } from '@/hooks/usePlans';
import type { ScreenProps } from '@/navigation/routes';
import { PlanWeekCard } from './PlanWeekCard';

export function PlanBlockScreen({ navigation, route }: ScreenProps<'PlanBlock'>): ReactNode {
  const { t } = useTranslation();
  const { raceId, phase } = route.params;
  const source = useActivePlan(raceId);
  const weeks = source.data?.progress.weeks.filter((week) => week.phase === phase) ?? [];
  const [arePastWeeksShown, setArePastWeeksShown] = useState(false);
  const currentWeek = weeks.find((week) => week.isCurrent);
  const hiddenWeekCount = currentWeek && !arePastWeeksShown ? currentWeek.indexInPhase : 0;
  const title = t(`common.phases.${phase}`);

  if (weeks.length === 0) {
    return (
      <UnavailableScreen
        title={title}
        source={source.isSuccess ? undefined : source}
        missingMessage={t('plan.blocks.missing')}
      />
    );
  }
  return (
    <Screen>
      <TitleBar
        title={title}
        subtitle={t(`plan.blocks.focus.${phase}`)}
        onBack={navigation.goBack}
      />
      <ScreenBody isScrollable={false}>
        <FlatList
          data={weeks.slice(hiddenWeekCount)}
          keyExtractor={(week) => week.startDate}
          renderItem={({ item }) => <PlanWeekCard week={item} />}
          initialNumToRender={3}
          contentContainerStyle={PAGE_CONTENT_STYLE}
          ListHeaderComponent={
            hiddenWeekCount > 0 ? (
              <Button
                variant="surface"
                label={t('plan.blocks.showEarlier', { count: hiddenWeekCount })}
                onPress={() => setArePastWeeksShown(true)}
              />
            ) : null
          }
        />
      </ScreenBody>
    </Screen>
  );
}
