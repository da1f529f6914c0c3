import type { EnduranceTemplate } from '../sessionTemplate';
import { EASY_RIDES } from './easyRides';
import { EASY_RUNS, RUN_WALKS } from './easyRuns';
import { QUALITY_RIDES } from './qualityRides';
import { QUALITY_RUNS } from './qualityRuns';
import { SPECIFIC_LONG_RUNS } from './specificLongRuns';
import { SWIMS } from './swims';

export { STRENGTH_SESSIONS } from './strength';
export { RUN_WALKS };

export const ENDURANCE_SESSIONS: readonly EnduranceTemplate[] = [
  ...EASY_RUNS,
  ...SPECIFIC_LONG_RUNS,
  ...QUALITY_RUNS,
  ...RUN_WALKS,
  ...EASY_RIDES,
  ...QUALITY_RIDES,
  ...SWIMS,
];
