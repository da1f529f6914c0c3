import { useNavigation } from '@react-navigation/native';
import { getUsualTransitionSec } from '@taperline/domain/pacing';
import { getRaceLegs, hasLegTotals, trackLegs, type TrackedLeg } from '@taperline/domain/races';
import { transitionSecSchema, type RaceLeg } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button, IconButton, Row } from '@/components/common';
import {
  DurationField,
  FormScreen,
  RaceLegsField,
  useForm,
  useRaceFormatShape,
  type Draft,
} from '@/components/forms';
import { EqualLegsSheet } from '@/components/races/EqualLegsSheet';
import { RacePacingLoader } from '@/hooks/raceLoaders';
import { useLegWriter } from '@/hooks/useLegWriter';
import type { RacePacing } from '@/hooks/useRacePrediction';
import { useUnits } from '@/i18n/units';
import type { ScreenProps } from '@/navigation/routes';
import { LegListSheet } from './LegListSheet';
import { LegMenu } from './LegMenu';

function LegsForm({ pacing: { race, legs, settings } }: { pacing: RacePacing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const writeLegs = useLegWriter();
  const [openSheet, setOpenSheet] = useState<'equal' | 'list' | null>(null);
  const [menuLegIndex, setMenuLegIndex] = useState<number | null>(null);
  const form = useForm({
    schema: yup.object({ ...useRaceFormatShape(), defaultTransitionSec: transitionSecSchema }),
    initialValues: {
      sport: race.sport,
      disciplines: trackLegs(getRaceLegs(race)),
      legsAreTotals: hasLegTotals(race),
      defaultTransitionSec: getUsualTransitionSec(race.sport, settings.transitionSec),
    },
    onSubmit: async ({ disciplines, legsAreTotals, defaultTransitionSec }) => {
      const fields = {
        disciplines,
        legsAreTotals: legsAreTotals && disciplines.length <= legs.length,
      };
      if (await writeLegs({ race, fields, defaultTransitionSec })) navigation.goBack();
    },
  });
  const draftLegs: Draft<TrackedLeg>[] = form.values.disciplines;
  const showsTransition = draftLegs.length > 1 || Boolean(form.errors.defaultTransitionSec);
  const entrySheetProps = {
    legs: draftLegs.map((leg) => ({ ...leg, km: leg.km || 0 })),
    onSubmit: (disciplines: RaceLeg[]) =>
      form.setValues({ ...form.values, disciplines, legsAreTotals: false }),
    onClose: () => setOpenSheet(null),
  };

  function getCourseNote(legIndex: number): string | undefined {
    const course = legs.find((leg) => leg.legIndex === draftLegs[legIndex]?.originalIndex)?.course;
    return course
      ? t('legs.courseNote', { distance: units.formatQuantity('distance', course.totalKm, 2) })
      : undefined;
  }

  return (
    <FormScreen title={t('legs.title')} subtitle={race.name} form={form}>
      {(race.sport === 'swimrun' || race.sport === 'multisport') && (
        <Row gap="sm">
          <Button
            fill
            variant="surface"
            label={t('legs.equal.title')}
            onPress={() => setOpenSheet('equal')}
          />
          <Button
            fill
            variant="surface"
            label={t('legs.list.title')}
            onPress={() => setOpenSheet('list')}
          />
        </Row>
      )}
      {showsTransition && (
        <DurationField
          name="defaultTransitionSec"
          scale="minutes"
          label={t('pacing.transitions.default')}
          hint={t('pacing.transitions.defaultHint')}
        />
      )}
      <RaceLegsField
        name="disciplines"
        getLegNote={getCourseNote}
        renderLegAction={(legIndex) => (
          <IconButton
            icon="ellipsis-horizontal"
            tone="secondary"
            label={t('legs.menu.open', { number: legIndex + 1 })}
            onPress={() => setMenuLegIndex(legIndex)}
          />
        )}
      />
      {openSheet === 'equal' && <EqualLegsSheet {...entrySheetProps} />}
      {openSheet === 'list' && <LegListSheet {...entrySheetProps} />}
      {menuLegIndex !== null && (
        <LegMenu
          name="disciplines"
          legIndex={menuLegIndex}
          legCount={draftLegs.length}
          onClose={() => setMenuLegIndex(null)}
        />
      )}
    </FormScreen>
  );
}

export function LegsScreen({ route }: ScreenProps<'Legs'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RacePacingLoader raceId={route.params.raceId} title={t('legs.title')}>
      {(pacing) => <LegsForm pacing={pacing} />}
    </RacePacingLoader>
  );
}
