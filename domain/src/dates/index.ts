export * from './calendarDate';
export * from './dateRange';
export * from './localTime';
export * from './timeZone';
