import type { Activity, ActivitySource } from '@taperline/domain/records';
import { openBrowserAsync } from 'expo-web-browser';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup, useAsyncAction } from '@/components/common';
import { formatActivitySource } from '@/i18n/activities';
import { joinFacts } from '@/i18n/text';

const STRAVA_ACTIVITIES_URL = 'https://www.strava.com/activities/';

function getSourceName(source: ActivitySource, t: TFunction): string {
  if (source === 'file' || source === 'manual') return t(`activities.sources.names.${source}`);
  return source === 'strava'
    ? t('activities.sources.poweredByStrava')
    : t(`connections.providers.${source}`);
}

/** Credits the provider and the device, as the providers' terms require. */
export function SourceRows({
  activity,
  copies,
}: {
  activity: Activity;
  copies: readonly Activity[];
}): ReactNode {
  const { t } = useTranslation();
  const [openStravaActivity] = useAsyncAction((externalId: string) =>
    openBrowserAsync(STRAVA_ACTIVITIES_URL + encodeURIComponent(externalId)),
  );
  const { provider, deviceName } = activity;
  const stravaCopy = [activity, ...copies].find((copy) => copy.provider === 'strava');
  const sources = [...new Set(copies.map((copy) => formatActivitySource(copy.provider)))].join(
    ', ',
  );
  const hint = joinFacts(
    deviceName && t('activities.sources.device', { deviceName }),
    sources && t('activities.sources.copies', { sources }),
  );
  if (!hint && (provider === 'file' || provider === 'manual')) return null;
  return (
    <RowGroup title={t('activities.sources.title')}>
      <ListRow title={getSourceName(provider, t)} hint={hint || undefined} />
      {stravaCopy && (
        <ListRow
          title={t('activities.sources.viewOnStrava')}
          trailing={<Icon name="open-outline" size={18} tone="brand" />}
          onPress={() => openStravaActivity(stravaCopy.externalId)}
        />
      )}
    </RowGroup>
  );
}
