import { useState } from 'react';

import { ColumnRow } from './ColumnRow';
import type { StepProps } from './StepHeading';
import { StepLayout } from './StepLayout';
import { Banner, OptionSheet, RowGroup, type Option } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { assignField } from '../../../domain/import/listColumns';
import type { RegisterOptions } from '../../../domain/import/parseNetRegister';
import {
  getFieldLabel,
  REGISTER_FIELDS,
  type RegisterField,
} from '../../../domain/import/registerFields';
import type { RegisterColumn } from '../../../domain/import/types';
import { quoteCell } from '../describeRegisterError';

interface ColumnsStepProps extends StepProps {
  columns: RegisterColumn[];
  /** Undefined when the headings were recognised, so that there is no doubt. */
  hasHeader?: boolean;
  onChange: (options: Pick<RegisterOptions, 'columnMapping' | 'hasHeader'>) => void;
  onContinue: () => void;
}

function listFieldOptions(otherColumns: RegisterColumn[]): Option<RegisterField | undefined>[] {
  const fieldOptions = REGISTER_FIELDS.map((field) => {
    const column = otherColumns.find((other) => other.field === field);
    const description = column && `Replaces ${quoteCell(column.name)}`;
    return { value: field, label: getFieldLabel(field), description };
  });
  return [{ value: undefined, label: 'Do not import' }, ...fieldOptions];
}

/** Names what would be lost, since those columns can lie below the visible ones. */
function describeMapping(columns: RegisterColumn[]): string {
  const [firstColumn, ...otherColumns] = columns.filter(({ field }) => !field);
  if (!firstColumn) return 'Every column is matched.';
  const name = quoteCell(firstColumn.name);
  return otherColumns.length === 0
    ? `${name} is not imported.`
    : `${name} and ${formatCount(otherColumns.length, 'other')} are not imported.`;
}

export function ColumnsStep(props: ColumnsStepProps) {
  const { columns, hasHeader, onChange, ...stepProps } = props;
  const [openColumn, setOpenColumn] = useState<RegisterColumn>();
  const hasCode = columns.some(({ field }) => field === 'code');

  return (
    <StepLayout
      {...stepProps}
      title="Check the columns"
      message={`${describeMapping(columns)} Tap a column to change it.`}
      canContinue={hasCode}
    >
      {!hasCode && (
        <Banner tone="warning" message="Choose the column that holds each net's code." />
      )}
      {hasHeader !== undefined && (
        <Banner
          tone="info"
          message={`The first row is read as ${hasHeader ? 'headings' : 'a net'}.`}
          action={{
            label: hasHeader ? 'Read it as a net' : 'Read it as headings',
            onPress: () => onChange({ hasHeader: !hasHeader }),
          }}
        />
      )}
      <RowGroup>
        {columns.map((column) => (
          <ColumnRow key={column.index} column={column} onPress={() => setOpenColumn(column)} />
        ))}
      </RowGroup>
      {openColumn && (
        <OptionSheet
          title={`Import ${quoteCell(openColumn.name)} as`}
          options={listFieldOptions(columns.filter(({ index }) => index !== openColumn.index))}
          selectedValue={openColumn.field}
          onSelect={(field) =>
            onChange({ columnMapping: assignField(columns, openColumn.index, field) })
          }
          onClose={() => setOpenColumn(undefined)}
        />
      )}
    </StepLayout>
  );
}
