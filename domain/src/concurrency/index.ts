export * from './taskQueue';
