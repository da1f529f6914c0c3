export * from './calendarEvents';
export * from './formatting';
export * from './menuItems';
export * from './statusIcons';
