export { assumeRecentHours, suggestWeeklyHours } from './athlete';
export { classifyEvent } from './event/eventType';
export * from './generatePlan';
export * from './performance';
export { getRecoveryEndDate } from './phases';
export * from './planWeeks';
export { listLibrarySessions } from './sessions/librarySessions';
export * from './tracking/adjustment';
export * from './tracking/fitnessGain';
export * from './tracking/planChanges';
export * from './tracking/planProgress';
export {
  getRecentRange,
  summarizeRecentTraining,
  type RecentTraining,
} from './tracking/recentTraining';
export * from './tracking/season';
export { MAX_PLAN_DAY_COUNT } from './validateRequest';
