import { ConfirmationSheet } from '../../../components/ui';
import type { Net } from '../../../generated/zod.gen';
import type { TagLinker } from '../useTagLinker';

export function ReplaceTagSheet({ net, linker }: { net: Net; linker: TagLinker }) {
  return (
    <ConfirmationSheet
      title={`Replace the tag on ${net.code}?`}
      message="This net already has a tag. The old tag will no longer open it."
      confirmLabel="Replace tag"
      isBusy={linker.isBusy}
      onConfirm={linker.confirmReplacement}
      onClose={linker.clearRequest}
    />
  );
}
