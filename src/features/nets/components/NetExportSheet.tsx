import { CsvExportSheet } from '../../../components/CsvExportSheet';
import { formatNetsCsv } from '../../../domain/export/formatNetsCsv';
import { formatCount } from '../../../domain/format';
import type { Net } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectRecords } from '../../../store/selectors';

export function NetExportSheet({ nets, onClose }: { nets: readonly Net[]; onClose: () => void }) {
  const records = useAppSelector(selectRecords);
  return (
    <CsvExportSheet
      subject="nets"
      countText={formatCount(nets.length, 'net')}
      buildCsv={() => formatNetsCsv(nets, records)}
      onClose={onClose}
    />
  );
}
