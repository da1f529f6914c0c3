import type { EnduranceSport, UnitSystem } from '../../records';
import type { ZoneSettings } from '../../zones';
import { buildSession, type SessionContent } from './buildSession';
import { ENDURANCE_SESSIONS, STRENGTH_SESSIONS } from './library';
import type { EnduranceTemplate, SessionTemplate } from './sessionTemplate';

export interface LibrarySession extends SessionContent {
  id: string;
}

type Role = EnduranceTemplate['roles'][number];
type SportDurations = Record<EnduranceSport, number>;

const EASY_DURATIONS_MIN: SportDurations = { swim: 45, bike: 60, run: 45 };
const QUALITY_DURATIONS_MIN: SportDurations = { swim: 60, bike: 75, run: 60 };
const DURATIONS_MIN_BY_ROLE: Partial<Record<Role, SportDurations>> = {
  long: { swim: 60, bike: 180, run: 120 },
  backToBack: { swim: 60, bike: 120, run: 90 },
  medium: { swim: 45, bike: 90, run: 75 },
  key: QUALITY_DURATIONS_MIN,
  secondKey: QUALITY_DURATIONS_MIN,
  steady: QUALITY_DURATIONS_MIN,
  brick: { swim: 45, bike: 45, run: 30 },
  double: { swim: 30, bike: 45, run: 30 },
  opener: { swim: 20, bike: 30, run: 20 },
};
const STRENGTH_DURATION_MIN = 30;
const PHASE_PROGRESS = 0.5;

function getTypicalDurationMin(template: SessionTemplate): number {
  if (template.sport === 'strength') return STRENGTH_DURATION_MIN;
  const { sport, roles, phases } = template;
  const durationMin = Math.max(
    ...roles.map((role) => (DURATIONS_MIN_BY_ROLE[role] ?? EASY_DURATIONS_MIN)[sport]),
  );
  const isForTaperOnly = phases?.every((phase) => phase === 'taper');
  return isForTaperOnly ? Math.min(durationMin, QUALITY_DURATIONS_MIN[sport]) : durationMin;
}

/** Returns every session of the library at a typical size, with the athlete's own targets. */
export function listLibrarySessions(
  zoneSettings: ZoneSettings,
  units: UnitSystem = 'metric',
): LibrarySession[] {
  return [...ENDURANCE_SESSIONS, ...STRENGTH_SESSIONS].map((template) => {
    const size = { durationMin: getTypicalDurationMin(template), progress: PHASE_PROGRESS };
    return { id: template.id, ...buildSession(template, size, { zoneSettings, units }).content };
  });
}
