export * from './CatalogueRaceCard';
export * from './MarginBadge';
export * from './RaceCard';
export * from './RaceCardLink';
export * from './RaceChangeRow';
export * from './RaceListHeader';
export * from './RaceResult';
export * from './TaskStatus';
