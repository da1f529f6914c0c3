export * from './performance';
export * from './planWeeks';
