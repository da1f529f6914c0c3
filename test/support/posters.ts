import { buildRecord, getRelativeDate } from './records';

export function buildFinishedMarathon() {
  return buildRecord('plannedRace', {
    name: 'Harbour City Marathon',
    date: getRelativeDate(-10),
    sport: 'run',
    distanceKm: 42.195,
    ascentM: 247,
    status: 'finished',
    resultTimeSec: 12_258,
  });
}
