import type { Arrival } from '@taperline/domain/pacing';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, Figure, ListRow, Row, Text } from '@/components/common';
import { formatRaceClock } from '@/i18n/races';
import { formatCutoffMargin } from '../formatting';

const TIGHT_MARGIN_SEC = 15 * 60;

function CutoffBadge({ marginSec }: { marginSec: number }): ReactNode {
  const { t } = useTranslation();
  const time = formatCutoffMargin(marginSec);
  if (marginSec < 0)
    return <Badge tone="error" label={t('pacing.checkpoints.afterCutoff', { time })} />;
  return (
    <Badge
      tone={marginSec < TIGHT_MARGIN_SEC ? 'warning' : 'success'}
      label={t('pacing.checkpoints.beforeCutoff', { time })}
    />
  );
}

interface CheckpointRowProps {
  race: PlannedRace;
  title: string;
  facts: string;
  arrival: Arrival;
  onPress?: () => void;
}

export function CheckpointRow({
  race,
  title,
  facts,
  arrival,
  onPress,
}: CheckpointRowProps): ReactNode {
  const { t } = useTranslation();
  const { elapsedSec, instant, cutoffMarginSec, isDark } = arrival;
  const hasBadges = cutoffMarginSec !== null || isDark === true;
  return (
    <ListRow
      title={title}
      onPress={onPress}
      hint={
        <Column gap="xs">
          <Text variant="caption" tone="secondary">
            {facts}
          </Text>
          {hasBadges && (
            <Row wrap gap="xs">
              {cutoffMarginSec !== null && <CutoffBadge marginSec={cutoffMarginSec} />}
              {isDark && <Badge icon="moon" label={t('pacing.checkpoints.dark')} />}
            </Row>
          )}
        </Column>
      }
      trailing={
        <Column align="flex-end">
          <Figure variant="section" value={formatClockTime(elapsedSec)} />
          {instant && (
            <Text variant="caption" tone="secondary">
              {formatRaceClock(race, instant)}
            </Text>
          )}
        </Column>
      }
    />
  );
}
