import { least } from 'd3-array';
import type { PlanContext } from '../planContext';
import { avoidsIntervals, getRunWalkProgress } from '../schedule/hardSessions';
import type { ScheduledWeek, Session } from '../schedule/scheduledWeek';
import { isQualityRole } from '../schedule/weekSlots';
import { ENDURANCE_SESSIONS, RUN_WALKS, STRENGTH_SESSIONS } from './library';
import type { EnduranceTemplate, SessionTemplate } from './sessionTemplate';

type TemplateRole = EnduranceTemplate['roles'][number];

const MIN_MEDIUM_RUN_MIN = 60;

function listMatchingTemplates(
  { demands }: PlanContext,
  { calendar }: ScheduledWeek,
  sport: Session['sport'],
  role: TemplateRole,
): EnduranceTemplate[] {
  return ENDURANCE_SESSIONS.filter(
    (template) =>
      template.sport === sport &&
      template.roles.includes(role) &&
      (template.phases?.includes(calendar.phase) ?? true) &&
      (template.families?.includes(demands.family) ?? true) &&
      (demands.isHilly || !template.isForHillyCourse),
  );
}

/** Returns whether the week has the event's own long session, in place of a plain one. */
function isSpecificLongWeek({ calendar, emphasis }: ScheduledWeek): boolean {
  if (calendar.isInterrupted) return false;
  return emphasis === 'taper' ? calendar.weeksToRace === 1 : emphasis === 'longSession';
}

function listCandidates(
  context: PlanContext,
  week: ScheduledWeek,
  { sport, role, durationMin }: Session,
): readonly SessionTemplate[] {
  if (sport === 'strength') {
    return STRENGTH_SESSIONS.filter(({ phases }) => phases?.includes(week.calendar.phase));
  }
  const runWalkProgress = sport === 'run' ? getRunWalkProgress(context, week.calendar) : null;
  if (runWalkProgress !== null) {
    const index = Math.round(runWalkProgress * (RUN_WALKS.length - 1));
    return RUN_WALKS.slice(index, index + 1);
  }
  if (isQualityRole(role) && avoidsIntervals(context.request)) {
    return listMatchingTemplates(context, week, sport, 'steady');
  }

  if (
    sport === 'run' &&
    (role === 'medium' || role === 'backToBack') &&
    durationMin < MIN_MEDIUM_RUN_MIN
  ) {
    return listMatchingTemplates(context, week, sport, 'easy');
  }

  const templates = listMatchingTemplates(context, week, sport, role);
  if (role !== 'long') return templates;
  const specificTemplates = templates.filter((template) => template.families);
  return isSpecificLongWeek(week) && specificTemplates.length > 0
    ? specificTemplates
    : templates.filter((template) => !template.families);
}

/**
 * Returns a function that picks each session's template: the least recently used of those that
 * suit it, so that the plan rotates through them. Call it in the order of the plan.
 */
export function createTemplateSelector(
  context: PlanContext,
): (week: ScheduledWeek, session: Session) => SessionTemplate {
  const lastUses = new Map<SessionTemplate, number>();
  let useCount = 0;
  return (week, session) => {
    const template = least(
      listCandidates(context, week, session),
      (candidate) => lastUses.get(candidate) ?? 0,
    );
    if (!template) {
      const { sport, role } = session;
      throw new Error(`No template for sport ${sport}, role ${role}, phase ${week.calendar.phase}`);
    }
    useCount += 1;
    lastUses.set(template, useCount);
    return template;
  };
}
