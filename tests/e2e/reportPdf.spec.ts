import { expect, test, type Browser, type Page } from '@playwright/test';

import { launchChromium } from './support/chromium';
import {
  buildTestReport,
  TEST_METADATA,
  TODAY_NUMBER,
} from '../../src/domain/reports/__tests__/reportFixture';
import { buildServiceRecord } from '../../src/domain/reports/buildServiceRecord';
import { formatIntegrityReportHtml } from '../../src/domain/reports/formatIntegrityReportHtml';
import { formatServiceRecordHtml } from '../../src/domain/reports/formatServiceRecordHtml';
import type { NetEvent } from '../../src/generated/zod.gen';
import { theme } from '../../src/theme/theme';
import {
  createTestEvent,
  createTestMember,
  createTestNet,
  createTestRecords,
  TEST_IDS,
} from '../support/records';

// A4 less its 14 mm margins, in CSS pixels.
const PAGE_AREA = { width: 688, height: 1016 };
const SCRIPT_TEXT = '<script>document.body.remove()</script>';
const IN_RANGE_AT = '2026-06-15T10:00:00Z';

interface UserText {
  code: string;
  name: string;
  note: string;
}

/** Repeats `text` to the greatest length that the API accepts for each field. */
function createLongestText(text: string): UserText {
  return { code: ''.padEnd(40, text), name: ''.padEnd(100, text), note: ''.padEnd(2000, text) };
}

const UNBROKEN_TEXT = createLongestText('W');
const PROSE_TEXT = createLongestText('Patched a tear along the base rope. ');

/** Both documents, for a net that has the given text in every field that a user types. */
function formatDocuments({ code, name, note }: UserText) {
  const net = createTestNet({
    code,
    name,
    note,
    material: name,
    manufacturer: name,
    supplier: name,
    serialNumber: name,
    lastTreatmentAt: IN_RANGE_AT,
  });
  const eventFields: Partial<NetEvent>[] = [
    { type: 'treatment', chemical: name, dosage: name },
    { type: 'repair', repairNote: note, note },
    { type: 'repair', repairNote: note, note, voidedAt: IN_RANGE_AT, voidReason: note },
    {
      type: 'status_change',
      statusAction: 'deploy',
      toStatus: 'deployed',
      toLocationId: TEST_IDS.cage,
      isFailedTestOverride: true,
      note,
    },
  ];
  const records = createTestRecords({
    sites: [{ id: TEST_IDS.site, orgId: TEST_IDS.organisation, name, licenceNumber: name }],
    locations: [{ id: TEST_IDS.cage, siteId: TEST_IDS.site, name, kind: 'cage' }],
    members: [createTestMember({ role: 'workshop', name })],
    nets: [net],
    events: eventFields.map((fields) => createTestEvent({ ...fields, at: IN_RANGE_AT })),
  });
  const metadata = { ...TEST_METADATA, organisationName: name, authorName: name };
  const serviceRecord = buildServiceRecord(records, net, TODAY_NUMBER);
  return {
    'integrity report': formatIntegrityReportHtml(buildTestReport(records), metadata, theme),
    'service record': formatServiceRecordHtml(serviceRecord, metadata, theme),
  };
}

let browser: Browser;

test.beforeAll(async () => {
  browser = await launchChromium();
});

test.afterAll(() => browser.close());

async function openForPrint(html: string): Promise<Page> {
  const page = await browser.newPage({ viewport: PAGE_AREA });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  return page;
}

for (const documentName of ['integrity report', 'service record'] as const) {
  test.describe(`the ${documentName}`, () => {
    test('keeps the longest text inside its cell and the page', async () => {
      const page = await openForPrint(formatDocuments(UNBROKEN_TEXT)[documentName]);

      const overflowingElements = await page
        .locator('body, body *')
        .evaluateAll((elements) =>
          elements
            .filter(
              (element) =>
                element.scrollWidth > element.clientWidth + 1 ||
                element.getBoundingClientRect().right > window.innerWidth + 1,
            )
            .map((element) => element.outerHTML.slice(0, 80)),
        );

      expect(overflowingElements).toEqual([]);
    });

    test('has no block too tall for a page, which would be split', async () => {
      const page = await openForPrint(formatDocuments(PROSE_TEXT)[documentName]);

      const heights = await page
        .locator('.block')
        .evaluateAll((blocks) => blocks.map((block) => block.clientHeight));

      expect(heights).not.toEqual([]);
      expect(Math.max(...heights)).toBeLessThan(PAGE_AREA.height);
    });

    test('prints a net named <script> as text', async () => {
      const documents = formatDocuments({
        code: SCRIPT_TEXT,
        name: SCRIPT_TEXT,
        note: SCRIPT_TEXT,
      });

      const page = await openForPrint(documents[documentName]);

      await expect(page.getByText(SCRIPT_TEXT, { exact: true }).first()).toBeVisible();
      await expect(page.locator('script')).toHaveCount(0);
    });

    test('prints on A4', async () => {
      const page = await openForPrint(formatDocuments(PROSE_TEXT)[documentName]);

      const pdf = await page.pdf({ preferCSSPageSize: true });

      const pageSize = /\/MediaBox \[0 0 (\S+) (\S+)\]/.exec(pdf.toString('latin1'))?.slice(1);
      expect(pageSize?.map((points) => Math.round(Number(points)))).toEqual([595, 842]);
    });
  });
}
