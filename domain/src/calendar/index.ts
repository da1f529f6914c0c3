export * from './days';
export * from './daySummary';
export * from './visibility';
