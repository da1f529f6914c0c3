export * from './boundaries';
export * from './intensity';
export * from './zones';
