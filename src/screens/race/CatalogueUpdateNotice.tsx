import { getRaceLegs, listPendingAspects, type CatalogueRace } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, RowGroup, Sheet, Text, useAsyncAction } from '@/components/common';
import { RaceChangeRow } from '@/components/races';
import { useAccount } from '@/hooks';
import { useLegWriter } from '@/hooks/useLegWriter';
import { usePlanAdjustmentOffer } from '@/hooks/usePlanAdjustmentOffer';
import { buildAcceptEdits, buildKeepEdits } from '@/services/raceEdits';
import { presentToast } from '@/stores/toasts';

interface CatalogueUpdateProps {
  race: PlannedRace;
  updatedRace: CatalogueRace;
}

/** Either answer stores the reviewed version, which unmounts the notice and this sheet. */
function ReviewSheet({
  race,
  updatedRace,
  onClose,
}: CatalogueUpdateProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const writeLegs = useLegWriter();
  const offerPlanAdjustment = usePlanAdjustmentOffer();
  const aspects = listPendingAspects(race, updatedRace);

  const [keepCopy] = useAsyncAction(() => store.writeRecords(buildKeepEdits(race, updatedRace)));
  const [acceptChanges, isAccepting] = useAsyncAction(async () => {
    if (aspects.includes('format')) {
      const fields = { sport: updatedRace.sport, disciplines: getRaceLegs(updatedRace) };
      if (!(await writeLegs({ race, fields }))) return;
    }
    const courses = await store.listRecords('course', { where: { plannedRaceId: race.id } });
    await store.writeRecords(buildAcceptEdits(race, courses, updatedRace));
    presentToast({ tone: 'success', message: t('race.update.accepted') });
    if (aspects.includes('date')) await offerPlanAdjustment(race, updatedRace.date);
  });

  return (
    <Sheet
      title={t('race.update.title')}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button fill variant="surface" label={t('race.update.keep')} onPress={() => keepCopy()} />
          <Button
            fill
            label={t('race.update.accept')}
            isBusy={isAccepting}
            onPress={() => acceptChanges()}
          />
        </Row>
      }
    >
      <Text tone="secondary">{t('race.update.explanation')}</Text>
      <RowGroup>
        {aspects.map((aspect) => (
          <RaceChangeRow key={aspect} aspect={aspect} before={race} after={updatedRace} />
        ))}
      </RowGroup>
      {aspects.includes('course') && (
        <Notice
          message={t(
            updatedRace.courses.length > 0
              ? 'race.update.courseUpdated'
              : 'race.update.courseRemoved',
          )}
        />
      )}
    </Sheet>
  );
}

export function CatalogueUpdateNotice(props: CatalogueUpdateProps): ReactNode {
  const { t } = useTranslation();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={t('race.update.notice')}
        action={{ label: t('race.update.review'), onPress: () => setIsReviewOpen(true) }}
      />
      {isReviewOpen && <ReviewSheet {...props} onClose={() => setIsReviewOpen(false)} />}
    </>
  );
}
