import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common';

interface MarginBadgeProps {
  reference: 'goal' | 'prediction';
  /** Positive when the time is faster than the reference. */
  marginSec: number;
}

export function MarginBadge({ reference, marginSec }: MarginBadgeProps): ReactNode {
  const { t } = useTranslation();
  const direction = marginSec < 0 ? 'over' : 'under';
  const label = t(`race.margins.${reference}.${marginSec === 0 ? 'equal' : direction}`, {
    time: formatClockTime(Math.abs(marginSec)),
  });
  return <Badge tone={marginSec < 0 ? 'warning' : 'success'} label={label} />;
}
