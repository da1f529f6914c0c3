import type { FieldsOf, WorkoutPurpose, WorkoutStep } from '../../records';
import { preventLineBreaks } from '../../text';
import { estimateWorkout } from '../../workouts';
import { buildEnduranceSteps, type SessionSize } from './enduranceSteps';
import type { EnduranceTemplate, SessionTemplate, StrengthTemplate } from './sessionTemplate';
import type { TargetSettings } from './stepTargets';

export type SessionContent = Pick<
  FieldsOf<'workout'>,
  'sport' | 'title' | 'steps' | 'estDurationMin' | 'estLoad' | 'purpose' | 'note'
>;

const HARD_ROLES: EnduranceTemplate['roles'] = ['key', 'secondKey', 'steady'];
const LABELLED_ROLES: EnduranceTemplate['roles'] = [...HARD_ROLES, 'runWalk'];
const STRENGTH_ROUND_MIN = 10;

function hasAnyRole(template: SessionTemplate, roles: EnduranceTemplate['roles']): boolean {
  return template.sport !== 'strength' && template.roles.some((role) => roles.includes(role));
}

function getTemplatePurpose(template: SessionTemplate): WorkoutPurpose {
  if (template.sport === 'strength') return 'strength';
  if (hasAnyRole(template, HARD_ROLES)) return 'hard';
  return template.roles.includes('long') ? 'long' : 'easy';
}

function buildStrengthSteps({ exercises }: StrengthTemplate, durationMin: number): WorkoutStep[] {
  const sets = durationMin / STRENGTH_ROUND_MIN;
  return exercises.map(([exercise, reps]) => ({ exercise, sets, reps, loadKg: 0 }));
}

export function buildSession(
  template: SessionTemplate,
  size: SessionSize,
  settings: TargetSettings,
): { content: SessionContent; intenseSec: number } {
  const { sport, title } = template;
  const { steps, setLabel, intenseSec } =
    template.sport === 'strength'
      ? { steps: buildStrengthSteps(template, size.durationMin), setLabel: null, intenseSec: 0 }
      : buildEnduranceSteps(template, size, settings);
  const content = {
    sport,
    title:
      setLabel && hasAnyRole(template, LABELLED_ROLES)
        ? `${title} ${preventLineBreaks(setLabel)}`
        : title,
    steps,
    estDurationMin: size.durationMin,
    estLoad: estimateWorkout({ sport, steps }, settings.zoneSettings).load,
    purpose: getTemplatePurpose(template),
    note: template.rationale,
  };
  return { content, intenseSec };
}
