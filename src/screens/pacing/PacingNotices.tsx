import { useNavigation } from '@react-navigation/native';
import { DEFAULT_WEIGHT_KG } from '@taperline/domain/pacing';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { formatEffort } from './formatting';
import type { PacingEditor } from './usePacingEditor';

/** What makes the prediction doubtful: a target out of reach, too hard an effort, or no weight. */
export function PacingNotices({ editor }: { editor: PacingEditor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { prediction, settings, athlete } = editor;
  const usesPower = settings.sportEfforts.some((effort) => effort.effortType === 'power');
  return (
    <>
      {prediction.warnings.map(({ code }) => (
        <Notice key={code} tone="error" message={t(`pacing.warnings.${code}`)} />
      ))}
      {prediction.unsustainableEfforts.map(({ limit, durationSec }) => (
        <Notice
          key={limit.sport}
          tone="warning"
          message={t('pacing.warnings.unsustainable', {
            sport: t(`common.sports.${limit.sport}`),
            limit: formatEffort(limit, units).text,
            duration: formatMinutes(durationSec / 60),
          })}
        />
      ))}
      {usesPower && !athlete.weightKg && (
        <Notice
          message={t('pacing.effort.assumedWeight', {
            weight: units.formatQuantity('weight', DEFAULT_WEIGHT_KG, 0),
          })}
          action={{
            label: t('pacing.effort.setWeight'),
            onPress: () => navigation.navigate('Profile'),
          }}
        />
      )}
    </>
  );
}
