export * from './menuItems';
export * from './statusIcons';
export * from './WorkoutStatusLabel';
