import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProNotice, Screen, ScreenBody, TitleBar, UnavailableScreen } from '@/components/common';
import { useIsPro } from '@/hooks';
import { usePlanFormSource, type PlanFormSource } from '@/hooks/usePlans';

interface PlanFormLoaderProps {
  title: string;
  raceId: string;
  children: (source: PlanFormSource) => ReactNode;
}

/** Renders `children` once the form's initial values are known and the athlete has Pro. */
export function PlanFormLoader({ title, raceId, children }: PlanFormLoaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const query = usePlanFormSource(raceId);

  if (!query.data) {
    return <UnavailableScreen title={title} source={query} skeletonHeights={[72, 120, 72]} />;
  }
  if (isPro) return children(query.data);
  return (
    <Screen>
      <TitleBar title={title} onBack={navigation.goBack} />
      <ScreenBody>
        <ProNotice
          raceId={raceId}
          title={t('plan.empty.title')}
          message={t('plan.empty.message')}
        />
      </ScreenBody>
    </Screen>
  );
}
