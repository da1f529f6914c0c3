export * from './dailyLoad';
export * from './fitness';
export * from './intensity';
export * from './report';
export * from './sessions';
export * from './summary';
export * from './trend';
