export { classifyEvent } from './event/eventType';
export * from './generatePlan';
export * from './performance';
export { getRecoveryEndDate, SHORT_NOTICE_DAY_COUNT } from './phases';
export * from './planWeeks';
export * from './requestProblems';
export { listLibrarySessions, type LibrarySession } from './sessions/buildSession';
