export * from './calendarDate';
export * from './timeZone';
