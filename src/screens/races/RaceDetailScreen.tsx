import { getCountryName, isSingleSport, type CatalogueRace } from '@taperline/domain/races';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Column,
  IconButton,
  PendingContent,
  Row,
  Screen,
  ScreenBody,
  SPORT_ICON_NAMES,
  StatusMessage,
  Text,
  TitleBar,
  useAsyncAction,
  type Loadable,
} from '@/components/common';
import { useDevice } from '@/device';
import { useCatalogueRace } from '@/hooks/useCatalogue';
import { formatCalendarDate } from '@/i18n/dates';
import { formatRaceLocation } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import type { ScreenProps } from '@/navigation/routes';
import type { CatalogueRaceResult } from '@/services/catalogue';
import { AddRaceButton } from './AddRaceButton';
import { CacheNotice } from './CacheNotice';
import { CourseCredits, CourseMapSection, CourseProfile } from './RaceCourseSections';
import { RaceFigures, RaceInformation } from './RaceFactSections';

const SKELETON_HEIGHTS = [200, 56, 64, 176];
const MAX_HEADLINE_LENGTH = 40;

function formatDateAndLocation(race: CatalogueRace): string {
  return joinFacts(
    formatCalendarDate(race.date, 'weekdayDateYear'),
    formatRaceLocation(race.city, getCountryName(race.country)),
  );
}

function ShareRaceButton({ race }: { race: CatalogueRace }): ReactNode {
  const { t } = useTranslation();
  const shareSheet = useDevice('shareSheet');
  const lines = [race.name, formatDateAndLocation(race), race.website ?? ''];
  const [shareRace] = useAsyncAction(() => shareSheet.shareText(lines.join('\n').trim()));
  return (
    <IconButton
      icon="share-outline"
      label={t('common.actions.share')}
      onPress={() => shareRace()}
    />
  );
}

function RaceHeading({ race }: { race: CatalogueRace }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text
          variant={race.name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          role="heading"
          style={styles.name}
        >
          {race.name}
        </Text>
        <Badge
          tone="brand"
          icon={isSingleSport(race.sport) ? SPORT_ICON_NAMES[race.sport] : undefined}
          label={t(`common.sports.${race.sport}`)}
        />
      </Row>
      <Text variant="caption" tone="secondary">
        {formatDateAndLocation(race)}
      </Text>
      {!race.isDateConfirmed && (
        <Row wrap gap="sm">
          <Badge tone="warning" label={t('races.dateUnconfirmed')} />
          <Text variant="micro" tone="secondary">
            {t('races.detail.confirmDate')}
          </Text>
        </Row>
      )}
    </Column>
  );
}

function RaceDetailBody({
  source,
  onBack,
}: {
  source: Loadable<CatalogueRaceResult>;
  onBack: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!source.data) {
    return (
      <ScreenBody>
        <PendingContent
          source={source}
          skeletonHeights={SKELETON_HEIGHTS}
          errorMessage={t('races.detail.failed')}
        />
      </ScreenBody>
    );
  }
  const { race, isFromCache } = source.data;
  if (!race) {
    return (
      <ScreenBody>
        <StatusMessage
          icon="flag-outline"
          message={t('races.detail.removed')}
          action={{ label: t('common.actions.close'), onPress: onBack }}
        />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody footer={<AddRaceButton race={race} />}>
      {isFromCache && <CacheNotice screen="detail" onRetry={() => void source.refetch()} />}
      <CourseMapSection race={race} />
      <RaceHeading race={race} />
      <RaceFigures race={race} />
      <CourseProfile race={race} />
      <RaceInformation race={race} />
      <CourseCredits race={race} />
    </ScreenBody>
  );
}

export function RaceDetailScreen({ route, navigation }: ScreenProps<'RaceDetail'>): ReactNode {
  const { t } = useTranslation();
  const source = useCatalogueRace(route.params.catalogueRaceId);
  const race = source.data?.race;
  return (
    <Screen>
      <TitleBar title={t('races.detail.title')} onBack={navigation.goBack}>
        {race && <ShareRaceButton race={race} />}
      </TitleBar>
      <RaceDetailBody source={source} onBack={() => navigation.goBack()} />
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
