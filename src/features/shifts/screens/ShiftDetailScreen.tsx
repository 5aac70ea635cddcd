import { useState } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { Button, EmptyView, ThemedText } from '../../../components/ui';
import { formatShiftDay } from '../../../domain/shifts';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectShiftsById } from '../../../store/shifts/shiftSelectors';
import { CorrectionSheet } from '../components/CorrectionSheet';
import { ShiftDetails } from '../components/ShiftDetails';

export function ShiftDetailScreen({ navigation, route }: ScreenProps<'ShiftDetail'>) {
  const { isManager } = useSession();
  const shift = useAppSelector((state) => selectShiftsById(state).get(route.params.shiftId));
  const [isCorrecting, setIsCorrecting] = useState(false);

  if (!shift) {
    return (
      <DetailScreenLayout title="Shift">
        <EmptyView
          icon="time-outline"
          tone="neutral"
          title="Shift not found"
          message="It is no longer on this phone."
          actions={[{ label: 'Go back', onPress: () => navigation.goBack() }]}
        />
      </DetailScreenLayout>
    );
  }

  const footer = isManager && (
    <Button
      label="Correct times"
      icon="create-outline"
      variant="secondary"
      isLarge
      onPress={() => setIsCorrecting(true)}
    />
  );
  return (
    <DetailScreenLayout title="Shift" subtitle={formatShiftDay(shift.inAt)} footer={footer}>
      <ShiftDetails shift={shift} />
      {!isManager && (
        <ThemedText font="small" color="textSecondary" isCentered>
          If a time is wrong, ask a site manager to correct it.
        </ThemedText>
      )}
      {isManager && isCorrecting && (
        <CorrectionSheet shift={shift} onClose={() => setIsCorrecting(false)} />
      )}
    </DetailScreenLayout>
  );
}
