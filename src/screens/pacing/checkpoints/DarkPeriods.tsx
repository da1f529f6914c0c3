import { useNavigation } from '@react-navigation/native';
import { findRacePosition, getKmAtElapsedSec, listDarkPeriods } from '@taperline/domain/pacing';
import { getRaceStart } from '@taperline/domain/races';
import { formatMinutes } from '@taperline/domain/units';
import { addSeconds } from 'date-fns/addSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup } from '@/components/common';
import { formatRaceClock } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import type { PacingEditor } from '../usePacingEditor';

/** When and where the athlete needs a lamp, or what is missing to work that out. */
export function DarkPeriods({ editor }: { editor: PacingEditor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { race } = editor;
  const { legs, finishSec } = editor.prediction;
  const start = getRaceStart(race);
  const position = findRacePosition(editor);

  if (!start) {
    return (
      <Notice
        message={t('pacing.checkpoints.noStartTime')}
        action={{
          label: t('pacing.checkpoints.setStartTime'),
          onPress: () => navigation.navigate('RaceForm', { raceId: race.id }),
        }}
      />
    );
  }
  if (!position) return <Notice message={t('pacing.checkpoints.noLocation')} />;

  const periods = listDarkPeriods(start, finishSec, position);
  if (periods.length === 0) return null;
  return (
    <RowGroup title={t('pacing.darkness.title')}>
      {periods.map(({ startSec, endSec }) => (
        <ListRow
          key={startSec}
          icon="moon"
          title={t('pacing.darkness.range', {
            from: units.formatValue('distance', getKmAtElapsedSec(legs, startSec)),
            to: units.formatQuantity('distance', getKmAtElapsedSec(legs, endSec)),
          })}
          hint={joinFacts(
            t('pacing.darkness.range', {
              from: formatRaceClock(race, addSeconds(start, startSec)),
              to: formatRaceClock(race, addSeconds(start, endSec)),
            }),
            t('pacing.darkness.duration', { time: formatMinutes((endSec - startSec) / 60) }),
          )}
        />
      ))}
    </RowGroup>
  );
}
