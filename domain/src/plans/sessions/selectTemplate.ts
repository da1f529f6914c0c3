import { least } from 'd3-array';
import type { PlanContext } from '../planContext';
import { getRunWalkProgress } from '../schedule/hardSessions';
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

/**
 * An event's own long sessions come every second week in the build phase, and in the first two
 * weeks of the peak. The weeks between them, and recovery weeks, get a plain one.
 */
function isSpecificLongWeek({ calendar, isRecovery }: ScheduledWeek): boolean {
  if (isRecovery || calendar.isInterrupted) return false;
  if (calendar.phase === 'taper') return calendar.weeksToRace === 1;
  return calendar.phase === 'peak' ? calendar.indexInPhase < 2 : calendar.weeksToRace % 2 === 0;
}

function listCandidates(
  context: PlanContext,
  week: ScheduledWeek,
  { sport, role, durationMin }: Session,
): readonly SessionTemplate[] {
  const { profile, goal } = context.request;
  if (sport === 'strength') {
    return STRENGTH_SESSIONS.filter(({ phases }) => phases?.includes(week.calendar.phase));
  }
  const runWalkProgress = sport === 'run' ? getRunWalkProgress(context, week.calendar) : null;
  if (runWalkProgress !== null) {
    const index = Math.round(runWalkProgress * (RUN_WALKS.length - 1));
    return RUN_WALKS.slice(index, index + 1);
  }
  if (isQualityRole(role) && profile.experience === 'beginner' && goal.type === 'finish') {
    const steadyTemplates = listMatchingTemplates(context, week, sport, 'steady');
    if (steadyTemplates.length > 0) return steadyTemplates;
    return listMatchingTemplates(context, week, sport, 'skills');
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
