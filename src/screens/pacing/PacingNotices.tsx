import { useNavigation } from '@react-navigation/native';
import { DEFAULT_WEIGHT_KG, type RacePrediction } from '@taperline/domain/pacing';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { formatCheckpointName } from '@/i18n/races';
import { useUnits } from '@/i18n/units';
import { CourseNotices } from './CourseNotices';
import { formatCutoffMargin, formatEffort } from './formatting';
import type { PacingEditor } from './usePacingEditor';

/** Names the first cutoff that is missed, since the race ends there. */
function CutoffNotice({ prediction }: { prediction: RacePrediction }): ReactNode {
  const { t } = useTranslation();
  const arrivals = [
    ...prediction.checkpoints,
    { ...prediction.finish, name: t('pacing.warnings.finishName') },
  ];
  const missed = arrivals.find(
    ({ cutoffMarginSec }) => cutoffMarginSec !== null && cutoffMarginSec < 0,
  );
  if (!missed?.cutoffMarginSec) return null;
  const name = formatCheckpointName(missed.name);
  return (
    <Notice
      tone="warning"
      message={t('pacing.warnings.missedCutoff', {
        name,
        time: formatCutoffMargin(missed.cutoffMarginSec),
      })}
    />
  );
}

/** The reasons to doubt the prediction or to change the effort. */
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
      <CourseNotices editor={editor} />
      <CutoffNotice prediction={prediction} />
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
