import { buildTestReport, extractBodyText, TEST_METADATA, TODAY_NUMBER } from './reportFixture';
import {
  createTestEvent,
  createTestNet,
  createTestRecords,
  TEST_IDS,
} from '../../../../tests/support/records';
import type { Net, NetEvent } from '../../../generated/zod.gen';
import { getJuneTimestamp } from '../../operations/__tests__/RuleFixture';
import type { RecordChanges } from '../../records/farmRecords';
import { buildServiceRecord } from '../buildServiceRecord';
import { formatIntegrityReportHtml } from '../formatIntegrityReportHtml';
import { formatServiceRecordHtml } from '../formatServiceRecordHtml';
import type { ReportTheme } from '../html/stylesheet';

const TONE = { foreground: 'black', background: 'white' };
const THEME: ReportTheme = {
  color: {
    accent: 'green',
    background: 'white',
    track: 'gray',
    text: 'black',
    textSecondary: 'gray',
    danger: 'red',
  },
  tone: { danger: TONE, warning: TONE, neutral: TONE },
};
const ORIGIN = {
  manufacturer: 'Nordvev',
  supplier: 'Kystutstyr',
  serialNumber: 'NV-7',
  purchaseDate: '2024-03-01',
};

describe('the integrity report', () => {
  function getReportText(changes: RecordChanges = {}, metadata = TEST_METADATA): string {
    const report = buildTestReport(createTestRecords({ nets: [createTestNet()], ...changes }));
    return extractBodyText(formatIntegrityReportHtml(report, metadata, THEME));
  }

  it('has its sections in order', () => {
    expect(getReportText()).toMatch(
      /Summary.*Exceptions Exception.*Nets The minimum.*Inspections, tests, repairs and treatments.*Voided entries/,
    );
  });

  it('says who made it, when, and how current the records were', () => {
    expect(getReportText()).toContain(
      'Made by Maren Holm Made on 30 Jun 2026, 14:05 Time zone Europe/Oslo Last sync 29 Jun 2026, 09:30 Pending sync None',
    );
  });

  it('says that changes under "Not sent" are missing from it', () => {
    const actual = getReportText({}, { ...TEST_METADATA, notSentCount: 2 });

    expect(actual).toContain('Not sent 2 changes, not included');
  });

  it('names the site, its licence number and the period', () => {
    const site = { id: TEST_IDS.site, orgId: TEST_IDS.organisation, name: 'Frøya' };

    const actual = getReportText({ sites: [{ ...site, licenceNumber: '31204' }] });

    expect(actual).toContain('Frøya Licence number 31204 Period 10 Jun 2026 – 20 Jun 2026');
  });

  it("gives each net's origin", () => {
    expect(getReportText({ nets: [createTestNet(ORIGIN)] })).toContain(
      'Manufacturer: Nordvev · Supplier: Kystutstyr · Serial number: NV-7 · Purchased: 1 Mar 2024',
    );
  });

  it('prints each entry once when they fill several tables', () => {
    const expected = Array.from({ length: 30 }, (_, index) => `Dive ${index}`);
    const events = expected.map((note) =>
      createTestEvent({ type: 'inspection', at: getJuneTimestamp(15), note }),
    );

    const actual = getReportText({ events }).match(/Dive \d+/g);

    expect(actual?.sort()).toEqual(expected.sort());
  });

  it('prints a long note in full', () => {
    const note = 'Tear along the base rope. '.repeat(70);
    const events = [createTestEvent({ type: 'inspection', at: getJuneTimestamp(15), note })];

    expect(getReportText({ events })).toContain(note);
  });

  it('claims no compliance', () => {
    expect(getReportText()).not.toMatch(/complian|complies|conforms|approved|certified/i);
  });
});

describe('the service record', () => {
  function getRecordText(netFields: Partial<Net>, events: NetEvent[] = []): string {
    const net = createTestNet(netFields);
    const record = buildServiceRecord(
      createTestRecords({ nets: [net], events }),
      net,
      TODAY_NUMBER,
    );
    return extractBodyText(formatServiceRecordHtml(record, TEST_METADATA, THEME));
  }

  it("gives the net's identity, and says what is not recorded", () => {
    expect(getRecordText({ material: 'Nylon', meshMm: 22.5 })).toContain(
      'Material Nylon Mesh size 22.5 mm Circumference Not recorded',
    );
  });

  it("gives the net's origin", () => {
    expect(getRecordText(ORIGIN)).toContain(
      'Manufacturer Nordvev Supplier Kystutstyr Serial number NV-7 Purchased 1 Mar 2024',
    );
  });

  it('lists events and work from before registration by date', () => {
    const events = [
      createTestEvent({ type: 'scan', at: getJuneTimestamp(9) }),
      createTestEvent({ type: 'wash', at: getJuneTimestamp(1) }),
    ];

    const actual = getRecordText({ initialTreatmentAt: getJuneTimestamp(5) }, events);

    expect(actual).toMatch(/Washed.*Treated Done before the net was registered.*Scanned/);
  });

  it('keeps a voided entry, with its reason', () => {
    const event = createTestEvent({
      voidedAt: getJuneTimestamp(2),
      voidedBy: TEST_IDS.manager,
      voidReason: 'Wrong net',
    });

    expect(getRecordText({}, [event])).toMatch(/Washed.*Voided by Maren Holm.*Reason: Wrong net/);
  });
});
