/** @public */
export { courseFromGpx } from './courses';
/** @public */
export { planNutrition } from './nutrition';
/** @public */
export { planPacing } from './pacing';
/** @public */
export { generatePlan } from './plans';
