import type { NetFlag } from './dueDates';
import type { NetStatus } from '../generated/zod.gen';

export interface NetFilter {
  status?: NetStatus;
  siteId?: string;
  locationId?: string;
  flag?: NetFlag;
  /** Lists the archived nets instead of the others. */
  isArchived?: boolean;
}
