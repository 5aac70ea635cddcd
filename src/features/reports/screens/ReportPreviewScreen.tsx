import { ScreenLayout } from '../../../components/ui';

export function ReportPreviewScreen() {
  return <ScreenLayout title="ReportPreview">{null}</ScreenLayout>;
}
