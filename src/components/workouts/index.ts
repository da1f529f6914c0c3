export * from './menuItems';
export * from './statusIcons';
