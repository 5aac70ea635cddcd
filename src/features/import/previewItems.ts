import { describeErrorPosition, describeRegisterError, quoteCell } from './describeRegisterError';
import type { ImportPlan, NewLocation, PlannedNet } from '../../domain/import/planImport';
import { listFilledCells } from '../../domain/import/splitRows';
import type { TableRow } from '../../domain/import/types';

export interface MessageItem {
  type: 'error' | 'skipped' | 'site';
  title: string;
  message?: string;
}

export interface HeadingItem {
  type: 'heading';
  title: string;
  hint?: string;
  itemCount: number;
  isCollapsible: boolean;
}

export type PreviewItem =
  | HeadingItem
  | { type: 'location'; location: NewLocation }
  | { type: 'net'; plannedNet: PlannedNet }
  | MessageItem;

interface Section {
  title: string;
  hint?: string;
  items: PreviewItem[];
  collapsedCount: number;
}

function listSections(plan: ImportPlan, ignoredRows: readonly TableRow[]): Section[] {
  return [
    {
      title: 'Errors',
      collapsedCount: 5,
      items: plan.errors.map((error) => ({
        type: 'error',
        title: describeErrorPosition(error),
        message: describeRegisterError(error),
      })),
    },
    {
      title: 'New sites',
      collapsedCount: 10,
      items: plan.newSiteNames.map((name) => ({ type: 'site', title: name })),
    },
    {
      title: 'New locations',
      hint: 'Check each type now. It cannot change once a location has nets.',
      collapsedCount: 10,
      items: plan.newLocations.map((location) => ({ type: 'location', location })),
    },
    {
      title: 'New nets',
      collapsedCount: 5,
      items: plan.nets.map((plannedNet) => ({ type: 'net', plannedNet })),
    },
    {
      title: 'Already in Netloft',
      hint: 'These nets stay as they are.',
      collapsedCount: 5,
      items: plan.existingRows.map(({ rowNumber, net }) => ({
        type: 'skipped',
        title: net.code,
        message: `Row ${rowNumber}`,
      })),
    },
    {
      title: 'Notes and totals',
      hint: 'These rows are skipped. If one is a net, fill in more of its row.',
      collapsedCount: 5,
      items: ignoredRows.map((row) => ({
        type: 'skipped',
        title: quoteCell(listFilledCells(row).join(' · ')),
        message: `Row ${row.rowNumber}`,
      })),
    },
  ];
}

/** The preview's sections as one flat list. A long section is cut short unless it is expanded. */
export function listPreviewItems(
  plan: ImportPlan,
  ignoredRows: readonly TableRow[],
  expandedTitles: readonly string[],
): PreviewItem[] {
  return listSections(plan, ignoredRows)
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, hint, items, collapsedCount }): PreviewItem[] => [
      {
        type: 'heading',
        title,
        hint,
        itemCount: items.length,
        isCollapsible: items.length > collapsedCount,
      },
      ...(expandedTitles.includes(title) ? items : items.slice(0, collapsedCount)),
    ]);
}
