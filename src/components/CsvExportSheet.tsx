import { useAsyncAction } from './hooks/useAsyncAction';
import { useGetNow } from './hooks/useNow';
import { useServices } from './hooks/useServices';
import { ConfirmationSheet } from './ui';
import { toCalendarDate } from '../domain/calendarDates';

interface CsvExportSheetProps {
  /** What is exported, such as "nets". It also names the file. */
  subject: string;
  /** Such as "12 nets". */
  countText: string;
  buildCsv: () => string;
  onClose: () => void;
}

export function CsvExportSheet({ subject, countText, buildCsv, onClose }: CsvExportSheetProps) {
  const { fileGateway } = useServices();
  const getNow = useGetNow();
  // The user closes this sheet: on iOS, sharing can resolve while the share sheet still covers it.
  const share = useAsyncAction(async () => {
    await fileGateway.shareCsv(`Netloft ${subject} ${toCalendarDate(getNow())}.csv`, buildCsv());
  });
  return (
    <ConfirmationSheet
      title={`Export ${subject}`}
      message={`Share the ${countText} in this list as a CSV file, which opens in any spreadsheet.`}
      confirmLabel="Share CSV"
      cancelLabel="Done"
      isBusy={share.isBusy}
      errorMessage={share.errorMessage}
      onConfirm={share.run}
      onClose={onClose}
    />
  );
}
