import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import { DeployWarnings } from './DeployWarnings';
import { ERROR_MESSAGES } from '../../../components/errorMessages';
import { FormInput } from '../../../components/form/FormInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { StatusBadge } from '../../../components/nets/StatusBadge';
import { CreatableLocationInput } from '../../../components/sites/CreatableLocationInput';
import { BadgeRow, Banner, Button, Icon, Sheet } from '../../../components/ui';
import { findDefaultDestination } from '../../../domain/defaultDestination';
import { hasFailedTest } from '../../../domain/dueDates';
import { createTextField } from '../../../domain/fieldSchemas';
import { LOCATION_KIND_LABELS, STATUS_LABELS } from '../../../domain/labels';
import { createQuickActionDraft } from '../../../domain/operations/drafts';
import {
  QUICK_ACTION_RULES,
  REQUIRED_LOCATION_KINDS,
  type QuickAction,
} from '../../../domain/transitions';
import { zReason, type LocationKind, type Net } from '../../../generated/zod.gen';
import { useAppDispatch, useAppSelector, useSession } from '../../../store/hooks';
import { enqueueOperation } from '../../../store/outbox/outboxThunks';
import { selectLocations } from '../../../store/selectors';
import { getQuickActionText } from '../quickActionText';

function createSchema(requiredKind: LocationKind | undefined, isOverride: boolean) {
  return z.object({
    toLocationId: requiredKind
      ? z.string(`Choose a ${LOCATION_KIND_LABELS[requiredKind].toLowerCase()}.`)
      : z.string().optional(),
    note: isOverride ? createTextField(zReason, 'Say why this net can be deployed.') : z.string(),
  });
}

/** Why `action` no longer applies, after a sync changed the net under the open sheet. */
function getUnavailableReason(net: Net, action: QuickAction): string | undefined {
  if (net.archived) return ERROR_MESSAGES.net_archived;
  if (QUICK_ACTION_RULES[action].fromStatuses.includes(net.status)) return undefined;
  return `Its status is now ${STATUS_LABELS[net.status]}, so this action no longer applies.`;
}

interface QuickActionSheetProps {
  net: Net;
  action: QuickAction;
  onClose: () => void;
}

export function QuickActionSheet({ net, action, onClose }: QuickActionSheetProps) {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const { isManager } = useSession();
  const locations = useAppSelector(selectLocations);

  const { toStatus, takesLocation } = QUICK_ACTION_RULES[action];
  const requiredKind = REQUIRED_LOCATION_KINDS[toStatus];
  const isOverride = action === 'deploy' && hasFailedTest(net);
  const { question, confirmation } = getQuickActionText(action, net.code);

  const form = useForm({
    resolver: zodResolver(createSchema(requiredKind, isOverride)),
    defaultValues: { toLocationId: findDefaultDestination(net, action, locations)?.id, note: '' },
  });
  const destination = useController({ control: form.control, name: 'toLocationId' });
  // The sheet's own save changes the status too, just before it closes.
  const unavailableReason = form.formState.isSubmitting
    ? undefined
    : getUnavailableReason(net, action);

  async function saveAction({ toLocationId, note }: { toLocationId?: string; note: string }) {
    // An optional destination that equals the net's location is not a move.
    const isUnmoved = requiredKind === undefined && toLocationId === net.locationId;
    const draft = createQuickActionDraft(net.id, action, {
      ...(!isUnmoved && { toLocationId }),
      ...(isOverride && { note }),
    });
    await dispatch(enqueueOperation(draft));
    confirmSaved(confirmation);
  }

  const sheetProps = { title: question, form, saveLabel: 'Confirm', onSave: saveAction, onClose };

  if (unavailableReason !== undefined) {
    return (
      <FormSheet {...sheetProps} isConfirmDisabled>
        <Banner tone="warning" title="This net has just changed" message={unavailableReason} />
      </FormSheet>
    );
  }
  if (isOverride && !isManager) {
    return (
      <Sheet
        title={`${net.code} cannot be deployed`}
        footer={<Button label="OK" isLarge onPress={onClose} />}
        onClose={onClose}
      >
        <Banner tone="danger" message={ERROR_MESSAGES.failed_test} />
      </Sheet>
    );
  }
  return (
    <FormSheet {...sheetProps} isDestructive={isOverride}>
      <BadgeRow>
        <StatusBadge status={net.status} />
        <Icon name="arrow-forward" size={18} />
        <StatusBadge status={toStatus} />
      </BadgeRow>
      {isOverride && (
        <>
          <Banner
            tone="danger"
            title="This net failed its last strength test"
            message="Your name and reason will appear in its history and in reports."
          />
          <FormInput control={form.control} name="note" label="Reason" multiline />
        </>
      )}
      {action === 'deploy' && <DeployWarnings net={net} cageId={destination.field.value} />}
      {takesLocation && (
        <CreatableLocationInput
          label={requiredKind ? LOCATION_KIND_LABELS[requiredKind] : 'Location'}
          placeholder={requiredKind ? undefined : 'Leave it where it is'}
          status={toStatus}
          currentSiteId={net.siteId}
          value={destination.field.value}
          errorMessage={destination.fieldState.error?.message}
          // setValue leaves the form clean, so Cancel asks only about a typed reason.
          onChange={(id) => form.setValue('toLocationId', id, { shouldValidate: true })}
        />
      )}
    </FormSheet>
  );
}
