import { getRaceAscentM, type CatalogueRace } from '@taperline/domain/races';
import { formatMinutes } from '@taperline/domain/units';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  CardHeader,
  Column,
  FigureRow,
  Icon,
  Row,
  RowGroup,
  Text,
  Touchable,
  useAsyncAction,
} from '@/components/common';
import { formatTimeOfDay } from '@/i18n/dates';
import { formatLeg } from '@/i18n/races';
import { useUnits } from '@/i18n/units';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme';

export function RaceFigures({ race }: { race: CatalogueRace }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const ascentM = getRaceAscentM(race);
  const unknown = t('races.detail.unknown');
  return (
    <Card>
      <FigureRow
        figures={[
          {
            label: t('races.detail.distance'),
            ...units.formatParts('distance', race.distanceKm),
          },
          ascentM === null
            ? { label: t('races.detail.ascent'), value: unknown }
            : {
                label: t('races.detail.ascent'),
                ...units.formatParts('elevation', ascentM),
              },
          {
            label: t('races.detail.start'),
            value: race.startTime ? formatTimeOfDay(race.startTime) : unknown,
          },
          {
            label: t('races.detail.cutoff'),
            value: race.cutoffMin ? formatMinutes(race.cutoffMin) : unknown,
          },
        ]}
      />
    </Card>
  );
}

function FactRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Column fill align="flex-end">
        {children}
      </Column>
    </Row>
  );
}

function WebsiteLink({ url }: { url: string }): ReactNode {
  const [openWebsite] = useAsyncAction(() => openBrowserAsync(url));
  const hostname = url.replace(/^https?:\/\/(www\.)?|[/?#].*$/g, '');
  return (
    <Touchable role="link" aria-label={hostname} onPress={() => openWebsite()} style={styles.link}>
      <Text variant="label" weight={700} tone="brand" numberOfLines={1} style={styles.hostname}>
        {hostname}
      </Text>
      <Icon name="open-outline" size={16} tone="brand" />
    </Touchable>
  );
}

export function RaceInformation({ race }: { race: CatalogueRace }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const legLines = race.disciplines.map((leg) => formatLeg(leg, units));
  return (
    <>
      <RowGroup>
        <FactRow
          label={t(
            race.legsAreTotals ? 'races.detail.disciplineTotals' : 'races.detail.disciplines',
          )}
        >
          <Text variant="label" weight={700} align="right" style={styles.legs}>
            {legLines.join('\n') || t(`common.sports.${race.sport}`)}
          </Text>
        </FactRow>
        {race.website !== null && (
          <FactRow label={t('races.detail.website')}>
            <WebsiteLink url={race.website} />
          </FactRow>
        )}
      </RowGroup>
      {race.info !== '' && (
        <Card>
          <CardHeader title={t('races.detail.about')} />
          <Text selectable tone="secondary">
            {race.info}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.lg },
  legs: { paddingVertical: SPACE.md },
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  hostname: { flexShrink: 1 },
});
