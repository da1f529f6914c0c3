import type { StrengthTemplate } from '../sessionTemplate';

export const STRENGTH_SESSIONS: readonly StrengthTemplate[] = [
  {
    id: 'strength-legs',
    sport: 'strength',
    phases: ['base'],
    title: 'Strength: legs',
    rationale:
      'Stronger legs tolerate more training, so add load once the last repetitions feel easy.',
    exercises: [
      ['Squat', 10],
      ['Romanian deadlift', 10],
      ['Step-up', 8],
      ['Calf raise', 14],
      ['Push-up', 8],
    ],
  },
  {
    id: 'strength-hips',
    sport: 'strength',
    phases: ['base'],
    title: 'Strength: hips and trunk',
    rationale: 'Stable hips and a strong trunk hold your form together when you tire.',
    exercises: [
      ['Glute bridge', 12],
      ['Reverse lunge', 8],
      ['Side-lying leg raise', 12],
      ['Dead bug', 8],
      ['Row', 10],
    ],
  },
  {
    id: 'strength-single-leg',
    sport: 'strength',
    phases: ['build'],
    title: 'Strength: single leg',
    rationale:
      'Single-leg work turns your base strength into force for each stride and pedal stroke.',
    exercises: [
      ['Split squat', 8],
      ['Single-leg deadlift', 8],
      ['Single-leg calf raise', 12],
      ['Row', 10],
      ['Dead bug', 12],
    ],
  },
  {
    id: 'strength-maintenance',
    sport: 'strength',
    phases: ['peak', 'taper'],
    title: 'Strength: maintenance',
    rationale: 'One light session of familiar lifts keeps your strength without leaving you sore.',
    exercises: [
      ['Squat', 6],
      ['Glute bridge', 12],
      ['Calf raise', 12],
      ['Push-up', 8],
      ['Dead bug', 12],
    ],
  },
];
