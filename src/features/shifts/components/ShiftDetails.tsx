import { View } from 'react-native';

import { useNow } from '../../../components/hooks/useNow';
import {
  BadgeList,
  Card,
  KeyValueRow,
  RowGroup,
  SectionHeading,
  ThemedText,
} from '../../../components/ui';
import { formatDateTime } from '../../../domain/format';
import { formatCoordinates, formatDuration, getShiftDurationMs } from '../../../domain/shifts';
import type { Shift } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/selectors';
import { useShiftBadges } from '../useShiftBadges';

const NOT_RECORDED_TEXT = 'Not recorded';

function formatRecordedTime(timestamp: string | undefined): string {
  return timestamp === undefined ? NOT_RECORDED_TEXT : formatDateTime(timestamp);
}

interface ClockRowsProps {
  label: string;
  at: string;
  lat: number | undefined;
  lon: number | undefined;
}

function ClockRows({ label, at, lat, lon }: ClockRowsProps) {
  return (
    <RowGroup>
      <KeyValueRow label={label} value={formatDateTime(at)} />
      <KeyValueRow label="Location" value={formatCoordinates(lat, lon) ?? NOT_RECORDED_TEXT} />
    </RowGroup>
  );
}

export function ShiftDetails({ shift }: { shift: Shift }) {
  const nowMs = useNow().getTime();
  const members = useAppSelector(selectMembersById);
  const badges = useShiftBadges(shift, nowMs);
  return (
    <>
      <Card>
        <View>
          <ThemedText font="bodyBold" color="textSecondary">
            {members.get(shift.memberId)?.name}
          </ThemedText>
          <ThemedText font="heading1">
            {formatDuration(getShiftDurationMs(shift, nowMs))}
          </ThemedText>
        </View>
        <BadgeList badges={badges} />
      </Card>
      <ClockRows label="Start" at={shift.inAt} lat={shift.inLat} lon={shift.inLon} />
      {shift.outAt !== undefined && (
        <ClockRows label="Finish" at={shift.outAt} lat={shift.outLat} lon={shift.outLon} />
      )}
      {shift.correctedBy !== undefined && (
        <>
          <SectionHeading title="Correction" />
          <RowGroup>
            <KeyValueRow label="Original start" value={formatRecordedTime(shift.originalInAt)} />
            <KeyValueRow label="Original finish" value={formatRecordedTime(shift.originalOutAt)} />
            <KeyValueRow label="Reason" value={shift.correctionReason} />
            <KeyValueRow label="Corrected by" value={members.get(shift.correctedBy)?.name} />
            <KeyValueRow label="Corrected on" value={formatRecordedTime(shift.correctedAt)} />
          </RowGroup>
        </>
      )}
    </>
  );
}
