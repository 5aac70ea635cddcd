import { TEST_IDS } from '../../../../tests/support/records';
import type { Net } from '../../../generated/zod.gen';
import type { DateRange } from '../../calendarDates';
import { getDayNumber } from '../../dueDates';
import { NOW, RuleFixture } from '../../operations/__tests__/RuleFixture';
import type { FarmRecords } from '../../records/farmRecords';
import { buildIntegrityReport } from '../buildIntegrityReport';
import type { ReportMetadata } from '../reportMetadata';
import type { IntegrityReport } from '../types';

const OTHER_SITE_ID = '00000000-0000-4000-8000-000000000031';
export const OTHER_LOCATION_ID = '00000000-0000-4000-8000-000000000032';
export const AT_OTHER_SITE = { siteId: OTHER_SITE_ID, locationId: OTHER_LOCATION_ID };

export const TEST_RANGE: DateRange = { startDate: '2026-06-10', endDate: '2026-06-20' };
export const TODAY_NUMBER = getDayNumber(new Date(NOW));

export const TEST_METADATA: ReportMetadata = {
  organisationName: 'Fjord Salmon',
  authorName: 'Maren Holm',
  createdAtMs: new Date(2026, 5, 30, 14, 5).getTime(),
  timeZone: 'Europe/Oslo',
  lastSyncMs: new Date(2026, 5, 29, 9, 30).getTime(),
  pendingCount: 0,
  notSentCount: 0,
};

/** One net, by default at the test site, and a second site with a warehouse. */
export function createTwoSiteFixture(netFields: Partial<Net> = {}): RuleFixture {
  return new RuleFixture(netFields, {
    sites: [{ id: OTHER_SITE_ID, orgId: TEST_IDS.organisation, name: 'Hitra' }],
    locations: [{ id: OTHER_LOCATION_ID, siteId: OTHER_SITE_ID, name: 'Loft', kind: 'warehouse' }],
  });
}

/** The test site's report, made at NOW. */
export function buildTestReport(records: FarmRecords, range = TEST_RANGE): IntegrityReport {
  const site = records.sites.get(TEST_IDS.site);
  if (!site) throw new Error(`records has no site with id=${TEST_IDS.site}`);
  return buildIntegrityReport(records, { site, range, todayNumber: TODAY_NUMBER });
}

/** The text of the document's body, with one space between elements. Entities stay as they are. */
export function extractBodyText(html: string): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}
