export * from './formatting';
export * from './statusIcons';
