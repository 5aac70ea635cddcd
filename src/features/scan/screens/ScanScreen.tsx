import { useNavigationState } from '@react-navigation/native';

import { ScanLogBanner } from '../../../components/tags/ScanLogBanner';
import { useScanLog } from '../../../components/tags/useScanLog';
import { ScreenLayout } from '../../../components/ui';
import type { TabScreenProps } from '../../../navigation/routes';
import { Scanner } from '../components/Scanner';

export function ScanScreen({ route }: TabScreenProps<'Scan'>) {
  const scanLog = useScanLog();
  // The tab stays selected under a pushed screen. So Scanner mounts, and opens the iOS system
  // sheet, when the user arrives from another tab, but not when they come Back from a profile.
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  return (
    <ScreenLayout title="Scan">
      <ScanLogBanner scanLog={scanLog} />
      {isTabSelected && <Scanner onScan={scanLog.logScan} />}
    </ScreenLayout>
  );
}
