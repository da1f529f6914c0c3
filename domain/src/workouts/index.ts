export * from './estimate';
export * from './steps';
