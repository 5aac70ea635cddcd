import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { ProgressCard } from './ProgressCard';
import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import {
  Banner,
  Button,
  ConfirmationSheet,
  EmptyView,
  ErrorView,
  TwoColumnGrid,
} from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { ImportPlan } from '../../../domain/import/planImport';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectSyncFailure } from '../../../store/sync/syncSlice';
import { countErrorRows } from '../describePlan';
import type { ImportRun } from '../useImportRun';
import { useSendProgress } from '../useSendProgress';

interface ProgressStepProps {
  fileName: string;
  plan: ImportPlan;
  importRun: ImportRun;
}

export function ProgressStep({ fileName, plan, importRun }: ProgressStepProps) {
  const { isBusy, errorMessage, savedNetIds } = importRun;
  const navigation = useAppNavigation();
  const syncFailure = useAppSelector(selectSyncFailure);
  const { pendingCount, rejectedCount, sentCount } = useSendProgress(savedNetIds);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isBusy, ({ data }) => setBlockedAction(data.action));

  const savedCount = savedNetIds.length;
  const isSaved = !isBusy && errorMessage === undefined;
  const errorRowCount = countErrorRows(plan);
  const hasUntaggedNets = plan.nets.some(({ net }) => net.tagUid === undefined && !net.archived);
  const needsTags = isSaved && savedCount > rejectedCount && hasUntaggedNets;

  function renderState() {
    if (errorMessage !== undefined) {
      return <ErrorView title="The import stopped" message={errorMessage} />;
    }
    if (isBusy) {
      const message = 'Keep Netloft open until they are saved.';
      return <EmptyView icon="download-outline" title="Importing your nets" message={message} />;
    }
    if (pendingCount > 0) {
      const title = `${formatCount(savedCount, 'net')} saved`;
      const message = syncFailure
        ? 'You can use them now. They are sent when the server can be reached.'
        : 'You can leave this screen while they are sent.';
      return <EmptyView icon="cloud-upload-outline" title={title} message={message} />;
    }
    const title = `${formatCount(sentCount, 'net')} imported`;
    if (rejectedCount > 0) {
      return <ErrorView title={title} message="Refused nets are kept under Not sent." />;
    }
    const message = needsTags
      ? 'Next, link a tag to each net. Until then, your crew can type its code.'
      : 'The import is finished.';
    return <EmptyView icon="checkmark" title={title} message={message} />;
  }

  function renderFooter() {
    if (errorMessage !== undefined) {
      return <Button label="Try again" isLarge onPress={() => importRun.run(plan.nets)} />;
    }
    const showNets = () => navigation.popTo('Tabs', { screen: 'NetList', params: { filter: {} } });
    return needsTags ? (
      <TwoColumnGrid>
        <Button label="View nets" variant="secondary" isLarge onPress={showNets} />
        <Button label="Tag nets" isLarge onPress={() => navigation.popTo('TagNets')} />
      </TwoColumnGrid>
    ) : (
      <Button label="View nets" isLarge isDisabled={isBusy} onPress={showNets} />
    );
  }

  return (
    <DetailScreenLayout title="Import nets" subtitle={fileName} footer={renderFooter()}>
      <View aria-live="polite">{renderState()}</View>
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          message={`The server refused ${formatCount(rejectedCount, 'net')}.`}
          action={{ label: 'See why', onPress: () => navigation.navigate('NotSent') }}
        />
      )}
      {isSaved && errorRowCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(errorRowCount, 'row')} left out`}
          message="Fix the errors in your spreadsheet and import it again."
        />
      )}
      {/* Fewer nets than planned are saved when a sync brings some of their codes meanwhile. */}
      <ProgressCard
        savedCount={savedCount}
        sentCount={sentCount}
        total={isSaved ? savedCount : plan.nets.length}
      />
      {blockedAction && isBusy && (
        <ConfirmationSheet
          title="Stop the import?"
          message="The nets saved so far are kept. Import the same file again to add the rest."
          confirmLabel="Stop"
          cancelLabel="Keep importing"
          isDestructive
          onConfirm={() => {
            setBlockedAction(undefined);
            navigation.dispatch(blockedAction);
          }}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </DetailScreenLayout>
  );
}
