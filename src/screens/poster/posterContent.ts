import { getGoalTimeSec, getRaceLegs, listSports, sumLegsBySport } from '@taperline/domain/races';
import type { Course, LegSport, Milestone, PlannedRace } from '@taperline/domain/records';
import { formatClockTime, formatMinutes, type UnitFormatter } from '@taperline/domain/units';
import type { PosterSubject } from '@/hooks/usePosterLibrary';
import { i18n } from '@/i18n';
import { formatCalendarDate } from '@/i18n/dates';
import { formatLegDistance, formatRaceLocation } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';

interface PosterText {
  eyebrow: string;
  title: string;
  figure: string;
  unit?: string;
  facts: string[];
}

export interface PosterContent extends PosterText {
  athleteName: string;
  course: Course | null;
  /** Drawn as bars when there is no course. */
  weeklySec: readonly number[];
  /** Drawn as icons when there is no course and too few weeks have training. */
  sports: LegSport[];
}

function formatDistanceFigure(
  distanceKm: number,
  units: UnitFormatter,
): Pick<PosterText, 'figure' | 'unit'> {
  return {
    figure: units.formatValue('distance', distanceKm, distanceKm < 1000 ? 1 : 0),
    unit: units.getSymbol('distance'),
  };
}

function formatAverage(
  { sport, distanceKm }: PlannedRace,
  timeSec: number,
  units: UnitFormatter,
): string {
  if (sport === 'run') return units.formatQuantity('pace', timeSec / distanceKm);
  return sport === 'bike' ? units.formatQuantity('speed', (distanceKm * 1000) / timeSec) : '';
}

/** Returns one line for each sport of a multisport race, else the race's distance. */
function formatDistances(race: PlannedRace, units: UnitFormatter): string[] {
  const totals = sumLegsBySport(getRaceLegs(race));
  if (totals.length < 2) return [formatLegDistance(race.distanceKm, units)];
  return totals.map(
    ({ sport, km }) => `${i18n.t(`common.sports.${sport}`)} ${formatLegDistance(km, units)}`,
  );
}

function describeRace(race: PlannedRace, units: UnitFormatter): PosterText {
  const isFinished = race.status === 'finished';
  const heading = {
    eyebrow: joinFacts(
      i18n.t(isFinished ? 'poster.finisher' : 'poster.raceDay'),
      formatCalendarDate(race.date, 'long'),
    ),
    title: race.name,
  };
  const ascent = race.ascentM
    ? i18n.t('poster.ascent', { ascent: units.formatQuantity('elevation', race.ascentM) })
    : '';
  if (isFinished && race.resultTimeSec) {
    const facts = [
      ...formatDistances(race, units),
      formatAverage(race, race.resultTimeSec, units),
      ascent,
    ];
    return {
      ...heading,
      figure: formatClockTime(race.resultTimeSec),
      facts: facts.filter(Boolean),
    };
  }
  const goalTimeSec = isFinished ? null : getGoalTimeSec(race);
  const goal = goalTimeSec ? i18n.t('poster.goal', { time: formatClockTime(goalTimeSec) }) : '';
  const facts = [formatRaceLocation(race.city, race.country), goal, ascent];
  return {
    ...heading,
    ...formatDistanceFigure(race.distanceKm, units),
    facts: facts.filter(Boolean),
  };
}

function formatMilestoneTitle({ kind, sport = 'run', phase }: Milestone): string {
  if (kind === 'longestSession' || kind === 'totalDistance')
    return i18n.t(`poster.milestones.${kind}.${sport}`);
  return i18n.t(`poster.milestones.${kind}`, { phase: phase && i18n.t(`common.phases.${phase}`) });
}

function describeMilestone(
  milestone: Milestone,
  race: PlannedRace | undefined,
  units: UnitFormatter,
): PosterText {
  const { kind, date, value, distanceKm } = milestone;
  const dateText = formatCalendarDate(date, 'long');
  const heading = { eyebrow: dateText, title: formatMilestoneTitle(milestone), facts: [] };
  const duration = formatMinutes(value / 60);
  switch (kind) {
    case 'longestSession':
      if (!distanceKm) return { ...heading, figure: duration };
      return { ...heading, ...formatDistanceFigure(distanceKm, units), facts: [duration] };
    case 'biggestWeek':
      return { ...heading, eyebrow: i18n.t('poster.weekOf', { date: dateText }), figure: duration };
    case 'totalDistance':
      return {
        ...heading,
        ...formatDistanceFigure(value, units),
        facts: [i18n.t('poster.pastYear')],
      };
    default: {
      const count = {
        figure: units.formatNumber(value),
        unit: i18n.t(`poster.units.${kind}`, { count: value }),
      };
      if (kind === 'daysToGo' && race)
        return { ...describeRace({ ...race, status: 'planned' }, units), ...count };
      return { ...heading, ...count, facts: race ? [race.name] : [] };
    }
  }
}

export function formatSubjectLabel({ race, milestone }: PosterSubject): string {
  if (!milestone) return joinFacts(race.name, race.date.slice(0, 4));
  if (milestone.kind === 'daysToGo')
    return joinFacts(i18n.t('common.daysToGo', { count: milestone.value }), race?.name);
  return joinFacts(
    formatMilestoneTitle(milestone),
    race?.name,
    formatCalendarDate(milestone.date, 'dayMonth'),
  );
}

export function buildPosterContent(
  { race, milestone }: PosterSubject,
  details: Pick<PosterContent, 'athleteName' | 'course'>,
  units: UnitFormatter,
): PosterContent {
  const milestoneSports = milestone?.sport ? [milestone.sport] : [];
  return {
    ...(milestone ? describeMilestone(milestone, race, units) : describeRace(race, units)),
    ...details,
    weeklySec: milestone?.weeklySec ?? [],
    sports: race ? listSports(getRaceLegs(race)) : milestoneSports,
  };
}
