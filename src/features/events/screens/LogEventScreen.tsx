import { useState } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { ERROR_MESSAGES } from '../../../components/errorMessages';
import { EmptyView } from '../../../components/ui';
import { listLoggableEventTypes } from '../../../domain/transitions';
import type { Net, Role } from '../../../generated/zod.gen';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectNet } from '../../../store/selectors';
import { LogEventForm } from '../components/LogEventForm';

/** Why `role` can log nothing on the net, if that is so. */
function getUnavailableReason(net: Net, role: Role): string | undefined {
  if (net.archived) return ERROR_MESSAGES.net_archived;
  return listLoggableEventTypes(net, role).length === 0 ? ERROR_MESSAGES.net_deployed : undefined;
}

export function LogEventScreen({ navigation, route }: ScreenProps<'LogEvent'>) {
  const { role } = useSession().member;
  const net = useAppSelector((state) => selectNet(state, route.params.netId));
  const unavailableReason = net && getUnavailableReason(net, role);
  // A form that is open stays open, so that a sync never discards typed text.
  const [wasAvailable] = useState(unavailableReason === undefined);

  if (net && (wasAvailable || unavailableReason === undefined)) {
    return (
      <LogEventForm
        net={net}
        requestedType={route.params.type}
        unavailableReason={unavailableReason}
      />
    );
  }
  return (
    <DetailScreenLayout title="Log event" subtitle={net?.code}>
      <EmptyView
        icon="create-outline"
        tone="neutral"
        title="Nothing to log"
        message={unavailableReason ?? ERROR_MESSAGES.net_not_found}
        actions={[{ label: 'Go back', onPress: () => navigation.goBack() }]}
      />
    </DetailScreenLayout>
  );
}
