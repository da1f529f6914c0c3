import { useNavigation } from '@react-navigation/native';
import { isAwaitingThreshold } from '@taperline/domain/analysis';
import type { Activity } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/common';
import { useZoneSettings } from '@/hooks';
import { useUnits } from '@/i18n/units';

function describeLoadSource(activity: Activity, t: TFunction): string {
  const { loadSource, sport, hasSamples, intensityFactor, effort } = activity;
  const isGradeAdjusted = loadSource === 'pace' && sport === 'run' && hasSamples;
  return t(`activities.loadSources.${isGradeAdjusted ? 'gradeAdjustedPace' : loadSource}`, {
    percent: Math.round((intensityFactor ?? 0) * 100),
    effort: effort && t(`activities.efforts.${effort}`),
  });
}

export function DetailRows({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useUnits();
  const navigation = useNavigation();
  const settings = useZoneSettings();
  const { elapsedSec, ascentM, avgHr, avgPowerW, weightedPowerW } = activity;
  const figures = [
    { title: t('activities.figures.elapsed'), value: elapsedSec && formatClockTime(elapsedSec) },
    {
      title: t('activities.figures.ascent'),
      value: ascentM && formatQuantity('elevation', ascentM),
    },
    {
      title: t('activities.figures.heartRate'),
      value: avgHr && formatQuantity('heartRate', avgHr),
    },
    {
      title: t('activities.figures.power'),
      value: avgPowerW && formatQuantity('power', avgPowerW),
    },
    {
      title: t('activities.figures.weightedPower'),
      value: weightedPowerW && formatQuantity('power', weightedPowerW),
    },
  ];
  return (
    <RowGroup title={t('activities.details')}>
      <ListRow
        title={t('activities.figures.load')}
        hint={describeLoadSource(activity, t)}
        value={formatNumber(activity.load)}
      />
      {isAwaitingThreshold(activity, settings) && (
        <ListRow
          title={t('activities.setThresholds')}
          hint={t('activities.setThresholdsHint')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
      {figures.map(({ title, value }) =>
        value ? <ListRow key={title} title={title} value={value} /> : null,
      )}
    </RowGroup>
  );
}
