export * from './draft';
export * from './estimate';
export * from './keySteps';
export * from './sportChange';
export * from './stepList';
export * from './steps';
export * from './targets';
