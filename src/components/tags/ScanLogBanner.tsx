import type { ScanLog } from './useScanLog';
import { formatCount } from '../../domain/format';
import { Banner } from '../ui';

export function ScanLogBanner({ scanLog: { failure, retryFailedScans } }: { scanLog: ScanLog }) {
  if (!failure) return null;
  return (
    <Banner
      tone="danger"
      title={`${formatCount(failure.scans.length, 'scan')} missing from the activity log`}
      message={failure.message}
      action={{ label: 'Try again', onPress: retryFailedScans }}
    />
  );
}
