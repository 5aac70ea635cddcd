import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormInput } from '../../../components/form/FormInput';
import { FormScreenLayout } from '../../../components/form/FormScreenLayout';
import { pickEditedValues } from '../../../components/form/pickEditedValues';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { useGetNow } from '../../../components/hooks/useNow';
import { useServices } from '../../../components/hooks/useServices';
import { Banner, SectionHeading } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  checkOperation,
  enqueueOperation,
  enqueueOperations,
} from '../../../store/outbox/outboxThunks';
import { selectNet } from '../../../store/selectors';
import { NetEarlierWorkFields } from '../components/NetEarlierWorkFields';
import { NetLocationFields } from '../components/NetLocationFields';
import { NetMaintenanceFields } from '../components/NetMaintenanceFields';
import { NetNotFoundView } from '../components/NetNotFoundView';
import { NetOriginFields } from '../components/NetOriginFields';
import { NetSizeFields } from '../components/NetSizeFields';
import { buildCreateDrafts, toPayloadFields } from '../netFormDrafts';
import { getInitialFormValues, netFormSchema, type NetFormOutput } from '../netFormSchema';

const FAILED_TEST_MESSAGE =
  'Choose a day before the test that this net failed. Record a newer test with Log event.';

export function NetFormScreen({ route, navigation }: ScreenProps<'NetForm'>) {
  const { netId, tagUid } = route.params ?? {};
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const getNow = useGetNow();
  const confirmSaved = useConfirmSaved();
  const net = useAppSelector((state) =>
    netId === undefined ? undefined : selectNet(state, netId),
  );
  const form = useForm({
    resolver: zodResolver(netFormSchema),
    defaultValues: getInitialFormValues(net),
  });

  async function createNet(fields: NetFormOutput) {
    const id = createId();
    await dispatch(enqueueOperations(buildCreateDrafts(id, fields, tagUid)));
    confirmSaved(tagUid ? `${fields.code} added and its tag linked` : `${fields.code} added`);
    navigation.replace('NetProfile', { netId: id });
  }

  async function updateNet(id: string, fields: NetFormOutput) {
    const changes = pickEditedValues(form, fields);
    if (Object.keys(changes).length > 0) {
      const draft = { op: 'net.update', payload: { ...changes, id } } as const;
      // The shared message for this error code is about Deploy.
      if (dispatch(checkOperation(draft))?.errorCode === 'failed_test') {
        form.setError('initialTestAt', { message: FAILED_TEST_MESSAGE });
        return;
      }
      await dispatch(enqueueOperation(draft));
      confirmSaved(`${fields.code} saved`);
    }
    navigation.goBack();
  }

  function saveNet(output: NetFormOutput) {
    const fields = toPayloadFields(output, getNow());
    return netId === undefined ? createNet(fields) : updateNet(netId, fields);
  }

  if (netId !== undefined && !net) return <NetNotFoundView />;
  return (
    <FormScreenLayout
      title={net ? 'Edit net' : 'New net'}
      subtitle={net?.code}
      form={form}
      saveLabel="Save net"
      onSave={saveNet}
    >
      {tagUid !== undefined && (
        <Banner
          tone="info"
          icon="pricetag-outline"
          message="The tag you scanned will be linked to this net when you save."
        />
      )}
      <FormInput
        control={form.control}
        name="code"
        label="Code"
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => form.setFocus('name')}
      />
      <FormInput control={form.control} name="name" label="Name (optional)" />
      <NetLocationFields form={form} net={net} />
      <SectionHeading title="Optional details" />
      <NetMaintenanceFields form={form} />
      <NetSizeFields form={form} />
      <NetEarlierWorkFields form={form} />
      <NetOriginFields form={form} />
    </FormScreenLayout>
  );
}
