export * from './dailyLoad';
export * from './fitness';
export * from './intensity';
export * from './sessions';
export * from './summary';
