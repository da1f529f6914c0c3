export * from './estimate';
export * from './keySteps';
export * from './steps';
export * from './targets';
