export * from './intensity';
export * from './zones';
