import { parseISO, subMonths } from 'date-fns';
import { isNeverPlayed } from '../library/songSources';

/**
 * Returns a function from a song to its bracket on the local date `today` (YYYY-MM-DD). The
 * `unknown` bracket has no option of its own: its songs match only "any time".
 */
export function createBracketResolver(today) {
  const [oneMonthAgo, sixMonthsAgo, oneYearAgo] = [1, 6, 12].map(monthCount =>
    subMonths(parseISO(today), monthCount).getTime(),
  );
  return song => {
    const { lastPlayedAt } = song;
    // A song with no plays can still have a `lastPlayedAt`. The Never played source includes it.
    if (isNeverPlayed(song)) {
      return 'never';
    }
    if (lastPlayedAt === null) {
      return 'unknown';
    }
    if (lastPlayedAt >= oneMonthAgo) {
      return 'pastMonth';
    }
    if (lastPlayedAt >= sixMonthsAgo) {
      return 'oneToSixMonths';
    }
    return lastPlayedAt >= oneYearAgo ? 'sixToTwelveMonths' : 'overOneYear';
  };
}
