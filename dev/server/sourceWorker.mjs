// A worker thread does not inherit the TypeScript loader, so this entry point registers its own.
import { register } from 'tsx/esm/api';

register();
const worker = await import('../../backend/src/activityFileWorker.ts');

export default worker.default;
