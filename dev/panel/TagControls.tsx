import { useState } from 'react';

import { fetchDemoTagUid } from './demoAccess';
import { useAsyncAction } from '../../src/components/hooks/useAsyncAction';
import { Button, Card, LabeledInput, TwoColumnGrid } from '../../src/components/ui';
import type { FakeServices } from '../fakes/createFakeServices';

interface TagControlsProps {
  services: FakeServices;
  onPresented: () => void;
}

const SPARE_TAG_UIDS = { 'Spare tag A': '04A1A1A1A1A1A1', 'Spare tag B': '04B2B2B2B2B2B2' };

export function TagControls({ services: { tagReader, network }, onPresented }: TagControlsProps) {
  const [code, setCode] = useState('N-001');
  const [errorMessage, setErrorMessage] = useState<string>();

  function presentTag(tagUid: string | undefined) {
    if (tagUid === undefined) {
      setErrorMessage('The demo farm has no tagged net with this code.');
    } else if (!tagReader.isReading) {
      setErrorMessage('The app is not reading. Open Scan first.');
    } else {
      setErrorMessage(undefined);
      tagReader.presentTag(tagUid);
      onPresented();
    }
  }

  const presentNetTag = useAsyncAction(async () =>
    presentTag(await fetchDemoTagUid(network.apiBaseUrl, code)),
  );

  return (
    <Card title="Tags">
      <LabeledInput
        label="Tag on net"
        value={code}
        onChangeText={setCode}
        errorMessage={presentNetTag.errorMessage ?? errorMessage}
      />
      <Button label="Present tag" isBusy={presentNetTag.isBusy} onPress={presentNetTag.run} />
      <TwoColumnGrid>
        {Object.entries(SPARE_TAG_UIDS).map(([label, tagUid]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            onPress={() => presentTag(tagUid)}
          />
        ))}
      </TwoColumnGrid>
    </Card>
  );
}
