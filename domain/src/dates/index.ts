export * from './calendarDate';
export * from './dateRange';
export * from './timeZone';
