import { countDaysBetween } from '@taperline/domain/dates';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Column,
  IconButton,
  Logo,
  Row,
  Screen,
  ScreenBody,
  Text,
} from '@/components/common';
import { useIsPro, useRecord, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { SPACE } from '@/theme';
import { ProFeatureList } from './ProFeatureList';
import { PurchaseActions } from './PurchaseActions';

const MAX_HEADLINE_NAME_LENGTH = 36;
/** A longer word would be broken across two lines of a 320 dp screen. */
const MAX_HEADLINE_WORD_LENGTH = 16;

function fitsHeadline(raceName: string): boolean {
  return (
    raceName.length <= MAX_HEADLINE_NAME_LENGTH &&
    raceName.split(/[ -]/).every((word) => word.length <= MAX_HEADLINE_WORD_LENGTH)
  );
}

function PaywallHeadline({ raceId }: { raceId: string | null }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const race = useRecord('plannedRace', raceId).data;
  const dayCount = race ? countDaysBetween(today, race.date) : -1;
  const isUpcoming = dayCount >= 0;
  const isNameShown = race && isUpcoming && fitsHeadline(race.name);
  return (
    <Column gap="sm">
      <Text variant={isNameShown ? 'headline' : 'display'} role="heading">
        {isNameShown
          ? t('subscription.headlineRace', { name: race.name })
          : t('subscription.headline')}
      </Text>
      <Text tone="secondary">
        {isUpcoming
          ? t('subscription.pitchRace', { countdown: t('common.daysToGo', { count: dayCount }) })
          : t('subscription.pitch')}
      </Text>
    </Column>
  );
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();

  // Pro can also arrive through sync, after a purchase on another phone.
  useEffect(() => {
    if (isPro) navigation.goBack();
  }, [isPro, navigation]);

  return (
    <Screen>
      <Row justify="space-between" style={styles.header}>
        <Row gap="sm">
          <Logo width={32} />
          <Text variant="title">{t('common.appName')}</Text>
          <Badge tone="brand" label={t('common.pro.badge')} />
        </Row>
        <IconButton
          variant="surface"
          icon="close"
          label={t('common.actions.close')}
          onPress={() => navigation.goBack()}
        />
      </Row>
      <ScreenBody footer={<PurchaseActions />}>
        <PaywallHeadline raceId={route.params?.raceId ?? null} />
        <ProFeatureList />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
});
