import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, ScreenBody, TitleBar } from '@/components/common';
import { usePullToRefresh } from '@/hooks';
import { useSubscription } from '@/hooks/useSubscription';
import type { ScreenProps } from '@/navigation/routes';
import { ProFeatureList } from './ProFeatureList';
import { PurchaseActions } from './PurchaseActions';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const { status, label } = useSubscription();
  const refresh = usePullToRefresh();
  return (
    <Screen>
      <TitleBar title={t('subscription.title')} onBack={navigation.goBack} />
      <ScreenBody refresh={refresh} footer={<PurchaseActions />}>
        <RowGroup>
          <ListRow
            icon={status === 'active' ? 'star' : 'star-outline'}
            title={label}
            hint={t(`subscription.statusHints.${status}`)}
          />
        </RowGroup>
        <ProFeatureList />
      </ScreenBody>
    </Screen>
  );
}
