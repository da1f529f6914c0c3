// The entry point of the worker threads. Piscina calls the default export.
export { prepareActivityFile as default } from './services/activityFiles';
