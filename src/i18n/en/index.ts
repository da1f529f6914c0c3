export { charts } from './charts';
export { common } from './common';
export { forms } from './forms';
export { workouts } from './workouts';
export { races } from './races';
export { sync } from './sync';
