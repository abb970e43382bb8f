import { formatDate } from '../../domain/formatting/formatDates';

/** The stores do not say whether a plan will renew, and during a grace period its date has passed. */
export function describeEntitlement({ expiresAt, lastCheckedAt }) {
  return expiresAt > lastCheckedAt ? `Paid until ${formatDate(expiresAt)}` : 'Active';
}
