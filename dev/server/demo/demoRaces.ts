import { addCalendarDays, getWeekStart, type CalendarDate } from '@taperline/domain/dates';
import { sumLegDistances, type CatalogueRaceFields } from '@taperline/domain/races';
import { deriveCatalogueRaceId, type CoursePoint } from '@taperline/domain/records';
import { sum } from 'd3-array';
import type { ImportedRace } from '../../../backend/src/services/catalogueImport';
import { generateDemoCourse, type DemoLeg } from './demoCourse';

interface DemoRace extends Pick<
  CatalogueRaceFields,
  'name' | 'sport' | 'city' | 'country' | 'timeZone' | 'startTime' | 'cutoffMin'
> {
  /** The race is on the Sunday this many weeks after the current week's. */
  weeksAhead: number;
  start: CoursePoint;
  legs: DemoLeg[];
}

const defineSwim = (km: number): DemoLeg => ({ sport: 'swim', km, reliefM: 0 });
const defineRide = (km: number, reliefM: number): DemoLeg => ({ sport: 'bike', km, reliefM });
const defineRun = (km: number, reliefM: number): DemoLeg => ({ sport: 'run', km, reliefM });
const defineTrailRun = (km: number, reliefM: number): DemoLeg => ({
  ...defineRun(km, reliefM),
  terrain: 'trail',
});

const DEMO_RACES = {
  halfMarathon: {
    name: 'Old Town Half',
    sport: 'run',
    city: 'Namur',
    country: 'BE',
    timeZone: 'Europe/Brussels',
    startTime: '10:00',
    cutoffMin: 180,
    weeksAhead: 5,
    start: { lat: 50.46, lon: 4.87, eleM: 85 },
    legs: [defineRun(21.0975, 70)],
  },
  duathlon: {
    name: 'Moorland Duathlon',
    sport: 'multisport',
    city: 'Hexham',
    country: 'GB',
    timeZone: 'Europe/London',
    startTime: '09:00',
    cutoffMin: 270,
    weeksAhead: 8,
    start: { lat: 54.97, lon: -2.1, eleM: 60 },
    legs: [defineRun(10, 70), defineRide(40, 260), defineRun(5, 40)],
  },
  middleTriathlon: {
    name: 'Lakeshore Half Triathlon',
    sport: 'tri',
    city: 'Annecy',
    country: 'FR',
    timeZone: 'Europe/Paris',
    startTime: '07:00',
    cutoffMin: 510,
    weeksAhead: 6,
    start: { lat: 45.89, lon: 6.14, eleM: 447 },
    legs: [defineSwim(1.9), defineRide(90, 520), defineRun(21.1, 45)],
  },
  longTriathlon: {
    name: 'Grand Lac Triathlon',
    sport: 'tri',
    city: 'Aix-les-Bains',
    country: 'FR',
    timeZone: 'Europe/Paris',
    startTime: '06:30',
    cutoffMin: 1020,
    weeksAhead: 12,
    start: { lat: 45.69, lon: 5.89, eleM: 232 },
    legs: [defineSwim(3.8), defineRide(180, 640), defineRun(42.2, 60)],
  },
  marathon: {
    name: 'Three Bridges Marathon',
    sport: 'run',
    city: 'Portland',
    country: 'US',
    timeZone: 'America/Los_Angeles',
    startTime: '07:30',
    cutoffMin: 390,
    weeksAhead: 16,
    start: { lat: 45.52, lon: -122.67, eleM: 12 },
    legs: [defineRun(42.195, 110)],
  },
  swimrun: {
    name: 'Skärgård Swimrun',
    sport: 'swimrun',
    city: 'Nynäshamn',
    country: 'SE',
    timeZone: 'Europe/Stockholm',
    startTime: '09:00',
    cutoffMin: 330,
    weeksAhead: 20,
    start: { lat: 58.9, lon: 17.95, eleM: 1 },
    legs: [
      defineTrailRun(5.2, 35),
      defineSwim(0.9),
      defineTrailRun(7.5, 45),
      defineSwim(1.4),
      defineTrailRun(4, 25),
    ],
  },
  granFondo: {
    name: 'Gran Fondo dei Tre Passi',
    sport: 'bike',
    city: 'Trento',
    country: 'IT',
    timeZone: 'Europe/Rome',
    startTime: '07:00',
    cutoffMin: 600,
    weeksAhead: 24,
    start: { lat: 46.07, lon: 11.12, eleM: 194 },
    legs: [defineRide(135, 1350)],
  },
  ultra: {
    name: 'High Ridge Ultra',
    sport: 'run',
    city: 'Innsbruck',
    country: 'AT',
    timeZone: 'Europe/Vienna',
    startTime: '05:00',
    cutoffMin: 1320,
    weeksAhead: 30,
    start: { lat: 47.27, lon: 11.39, eleM: 574 },
    legs: [defineTrailRun(80, 1900)],
  },
} satisfies Record<string, DemoRace>;

export type DemoRaceName = keyof typeof DEMO_RACES;

export function buildDemoRace(name: DemoRaceName, today: CalendarDate): ImportedRace {
  const { weeksAhead, start, legs, ...facts }: DemoRace = DEMO_RACES[name];
  const courses = legs.map((leg, legIndex) => generateDemoCourse(start, leg, legIndex));
  return {
    id: deriveCatalogueRaceId(`demo-${name}`),
    fields: {
      ...facts,
      date: addCalendarDays(getWeekStart(today), weeksAhead * 7 + 6),
      isDateConfirmed: true,
      distanceKm: sumLegDistances(legs),
      disciplines: legs.map(({ reliefM, ...leg }) => leg),
      legsAreTotals: false,
      ascentM: Math.round(sum(courses, (course) => course.ascentM)),
      lat: start.lat,
      lon: start.lon,
      website: null,
      info: 'A made-up race for trying Taperline. Its course is generated and follows no real road.',
      courses,
    },
  };
}

export function listDemoRaces(today: CalendarDate): ImportedRace[] {
  return (Object.keys(DEMO_RACES) as DemoRaceName[]).map((name) => buildDemoRace(name, today));
}
