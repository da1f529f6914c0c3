export * from './CatalogueRaceCard';
export * from './RaceCard';
export * from './RaceChangeRow';
export * from './RaceListHeader';
export * from './RaceResult';
