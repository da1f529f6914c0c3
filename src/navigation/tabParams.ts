import type { CalendarDate } from '@taperline/domain/dates';
import type { RootRoutes } from './routes';

type TabParams = RootRoutes['Tabs'];

export const RACE_FINDER_PARAMS: TabParams = {
  screen: 'RacesTab',
  params: { screen: 'Races', params: { view: 'find' }, pop: true },
};

export const MY_RACES_PARAMS: TabParams = {
  screen: 'RacesTab',
  params: { screen: 'Races', params: { view: 'mine' }, pop: true },
};

export const LOAD_VIEW_PARAMS: TabParams = {
  screen: 'ProgressTab',
  params: { screen: 'Progress', params: { view: 'load' }, pop: true },
};

export function buildCalendarParams(date: CalendarDate): TabParams {
  return { screen: 'CalendarTab', params: { screen: 'Calendar', params: { date }, pop: true } };
}
