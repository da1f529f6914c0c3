import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@taperline/domain/dates';
import { isRaceOpen } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '@/i18n/dates';
import { requestConfirmation } from '@/stores/confirmations';
import { useToday } from './useClock';

/** Returns a function to call after `race` has moved to `newDate`. It offers to adjust its plan. */
export function usePlanAdjustmentOffer(): (
  race: PlannedRace,
  newDate: CalendarDate,
) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  return async function offerPlanAdjustment(race, newDate) {
    const hasOutdatedPlan = race.activePlanId !== null && newDate !== race.date;
    if (!hasOutdatedPlan || !isRaceOpen(race) || newDate <= today) return;
    const isAccepted = await requestConfirmation({
      title: t('race.adjust.title'),
      message: t('race.adjust.message', { date: formatCalendarDate(newDate, 'long') }),
      confirmLabel: t('race.adjust.confirm'),
      cancelLabel: t('race.adjust.later'),
    });
    if (isAccepted) navigation.navigate('AdjustPlan', { raceId: race.id });
  };
}
