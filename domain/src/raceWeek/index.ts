export * from './checklist';
export * from './tasks';
export { listCurrentTemplateEntries, type TemplateKey } from './template';
