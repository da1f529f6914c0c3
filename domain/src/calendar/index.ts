export * from './days';
export * from './daySummary';
export * from './icalendar';
export * from './periods';
export * from './visibility';
export * from './workoutChanges';
