import { times } from 'lodash-es';
import { generateLibrary } from '../../demo/generateLibrary';
import { recordPastDecisions } from './recordPastDecisions';

const THREE_YEAR_ACTION_COUNTS = times(3 * 365, daysAgo =>
  daysAgo > 120 && daysAgo % 3 > 0 ? 0 : 2 + ((daysAgo * daysAgo) % 13),
);

/** The scenario fields of a Pro user who has sorted for three years. */
export const threeYears = {
  isPro: true,
  library: () => generateLibrary({ songCount: 5000, seed: 1, currentTime: Date.now() }),
  afterStart: context => recordPastDecisions(context, THREE_YEAR_ACTION_COUNTS),
};
