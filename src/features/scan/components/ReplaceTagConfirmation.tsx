import { Banner, Button, ConfirmationSheet } from '../../../components/ui';
import type { Net } from '../../../generated/zod.gen';
import type { TagLinker } from '../useTagLinker';

interface ReplaceTagProps {
  net: Net;
  linker: TagLinker;
}

function describeReplacement({ code }: Net) {
  return {
    title: `Replace the tag on ${code}?`,
    message: 'The old tag will no longer open this net.',
  };
}

export function ReplaceTagSheet({ net, linker }: ReplaceTagProps) {
  return (
    <ConfirmationSheet
      {...describeReplacement(net)}
      confirmLabel="Replace tag"
      isBusy={linker.isBusy}
      onConfirm={linker.confirmReplacement}
      onClose={linker.clearRequest}
    />
  );
}

/** The same question inside the net picker, so that iOS never has to dismiss two modals at once. */
export function ReplaceTagFooter({ net, linker }: ReplaceTagProps) {
  return (
    <>
      <Banner tone="warning" {...describeReplacement(net)} />
      <Button
        label="Replace tag"
        isLarge
        isBusy={linker.isBusy}
        onPress={linker.confirmReplacement}
      />
    </>
  );
}
