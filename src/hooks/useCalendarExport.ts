import {
  listCancelledEvents,
  serializeCalendar,
  type CalendarEvent,
} from '@taperline/domain/calendar';
import { addCalendarDays } from '@taperline/domain/dates';
import { useTranslation } from 'react-i18next';
import { listVisibleWorkouts } from '@/db/trainingQueries';
import { useDevice } from '@/device';
import { buildRaceEvent, buildWorkoutEvent } from '@/i18n/calendarEvents';
import { useUnits } from '@/i18n/units';
import { presentToast } from '@/stores/toasts';
import { useToday } from './useClock';
import { useZoneSettings } from './useProfile';
import { useAccount } from './useServices';

const EXPORT_DAY_COUNT = 5 * 365;
const PREVIOUS_EXPORT_CACHE_KEY = 'calendarExport';

/** Returns a function that opens the share sheet with an iCalendar file of what is coming up. */
export function useCalendarExport(): () => Promise<void> {
  const { t } = useTranslation();
  const { store, cache } = useAccount();
  const shareSheet = useDevice('shareSheet');
  const settings = useZoneSettings();
  const units = useUnits();
  const today = useToday();

  async function readUpcomingEvents(): Promise<CalendarEvent[]> {
    const range = { from: today, to: addCalendarDays(today, EXPORT_DAY_COUNT) };
    const workouts = await listVisibleWorkouts(store, range);
    const races = await store.listRecords('plannedRace', { where: { date: range } });
    return [
      ...workouts
        .filter(({ status }) => status !== 'skipped')
        .map((workout) => buildWorkoutEvent(workout, settings, units)),
      ...races
        .filter(({ status }) => status !== 'cancelled')
        .map((race) => buildRaceEvent(race, units)),
    ];
  }

  return async function exportCalendar() {
    const upcomingEvents = await readUpcomingEvents();
    const previousEvents = (await cache.read<CalendarEvent[]>(PREVIOUS_EXPORT_CACHE_KEY)) ?? [];
    const events = [
      ...upcomingEvents,
      ...listCancelledEvents(previousEvents, upcomingEvents, today),
    ];
    if (events.length === 0) return presentToast({ message: t('calendar.export.empty') });
    await cache.write(PREVIOUS_EXPORT_CACHE_KEY, events);
    await shareSheet.shareFile({
      name: 'taperline.ics',
      mimeType: 'text/calendar',
      content: { text: serializeCalendar(events, new Date()) },
    });
  };
}
