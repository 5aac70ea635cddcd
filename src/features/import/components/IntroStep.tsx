import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useGetNow } from '../../../components/hooks/useNow';
import { useServices } from '../../../components/hooks/useServices';
import {
  Banner,
  Button,
  Card,
  ConfirmationSheet,
  IconCircle,
  ThemedText,
  type IconName,
} from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../../domain/import/fileLimits';
import { formatTemplateCsv } from '../../../domain/import/formatTemplateCsv';
import { theme } from '../../../theme/theme';
import { readRegisterFile, type RefusedFile, type RegisterFile } from '../readRegisterFile';

const TIPS: { icon: IconName; title: string; message: string }[] = [
  {
    icon: 'grid-outline',
    title: 'One row for each net',
    message: 'Keep your own headings and units. Only the code is required.',
  },
  {
    icon: 'document-text-outline',
    title: 'Save it as “CSV UTF-8”',
    message: `Up to ${formatCount(MAX_ROW_COUNT, 'row')} and ${MAX_FILE_MEGABYTES} MB.`,
  },
  {
    icon: 'eye-outline',
    title: 'Check, then confirm',
    message: 'Nothing is saved until you confirm, and nets already in Netloft stay as they are.',
  },
];

export function IntroStep({ onFileRead }: { onFileRead: (file: RegisterFile) => void }) {
  const { fileGateway } = useServices();
  const getNow = useGetNow();
  const [refusedFile, setRefusedFile] = useState<RefusedFile>();

  const shareTemplate = useAsyncAction(() =>
    fileGateway.shareCsv('Netloft nets template.csv', formatTemplateCsv()),
  );
  const chooseFile = useAsyncAction(async () => {
    const pickedFile = await fileGateway.pickFile();
    if (!pickedFile) return;
    const file = await readRegisterFile(pickedFile, getNow());
    if ('errorMessage' in file) setRefusedFile(file);
    else onFileRead(file);
  });

  const footer = (
    <>
      {chooseFile.errorMessage && <Banner tone="danger" message={chooseFile.errorMessage} />}
      <Button
        label="Choose a CSV file"
        icon="folder-open-outline"
        isLarge
        isBusy={chooseFile.isBusy}
        onPress={chooseFile.run}
      />
    </>
  );

  return (
    <DetailScreenLayout title="Import nets" footer={footer}>
      <Card title="Bring in your spreadsheet" style={styles.tips}>
        {TIPS.map(({ icon, title, message }) => (
          <View key={title} style={styles.tip}>
            <IconCircle icon={icon} />
            <View style={styles.tipText}>
              <ThemedText font="bodyBold">{title}</ThemedText>
              <ThemedText font="small" color="textSecondary">
                {message}
              </ThemedText>
            </View>
          </View>
        ))}
      </Card>
      <Card title="No spreadsheet yet?">
        <ThemedText color="textSecondary">
          Send yourself the template, and fill it in on a computer.
        </ThemedText>
        {shareTemplate.errorMessage && (
          <Banner tone="danger" message={shareTemplate.errorMessage} />
        )}
        <Button
          label="Share the template"
          icon="share-outline"
          variant="secondary"
          isBusy={shareTemplate.isBusy}
          onPress={shareTemplate.run}
        />
      </Card>
      {refusedFile && (
        <ConfirmationSheet
          title="Cannot import this file"
          confirmLabel="Choose another file"
          isBusy={chooseFile.isBusy}
          errorMessage={chooseFile.errorMessage}
          onConfirm={chooseFile.run}
          onClose={() => setRefusedFile(undefined)}
        >
          <Banner tone="danger" title={refusedFile.name} message={refusedFile.errorMessage} />
        </ConfirmationSheet>
      )}
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({
  tips: { gap: theme.space.lg },
  tip: { flexDirection: 'row', gap: theme.space.md },
  tipText: { flex: 1 },
});
