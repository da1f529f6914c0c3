export * from './daySummary';
export * from './days';
export * from './icalendar';
export * from './visibility';
export * from './workoutChanges';
