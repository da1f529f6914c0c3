export { calendar } from './calendar';
export { charts } from './charts';
export { common } from './common';
export { forms } from './forms';
export { load } from './load';
export { races } from './races';
export { sync } from './sync';
export { workouts } from './workouts';
