import { TEST_METADATA, TEST_RANGE } from './reportFixture';
import { formatIntegrityReportFileName, formatServiceRecordFileName } from '../fileNames';

it.each([
  ['Frøya Nord', 'Integrity report Frøya Nord'],
  ['../Loch "Eil": #2 (50%)\n', 'Integrity report Loch Eil 2 50'],
  ['🐟', 'Integrity report'],
])('names the report of site %j', (siteName, expectedPrefix) => {
  const actual = formatIntegrityReportFileName(siteName, TEST_RANGE);

  expect(actual).toBe(`${expectedPrefix} 2026-06-10 to 2026-06-20.pdf`);
});

it('shortens a long site name so that the dates end within 80 characters', () => {
  const actual = formatIntegrityReportFileName('Ø'.repeat(100), TEST_RANGE);

  expect(actual).toMatch(/^.{1,70}2026-06-20\.pdf$/);
});

it("names a service record by the net's code and the day", () => {
  const actual = formatServiceRecordFileName('N-001/B', TEST_METADATA.createdAtMs);

  expect(actual).toBe('Service record N-001 B 2026-06-30.pdf');
});
