export * from './merge';
export * from './protocol';
