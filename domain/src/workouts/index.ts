export * from './estimate';
export * from './steps';
export * from './targets';
