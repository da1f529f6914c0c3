export { common } from './common';
export { forms } from './forms';
