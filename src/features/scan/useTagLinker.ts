import { useState } from 'react';

import { getErrorMessage } from '../../components/errorMessages';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useConfirmSaved } from '../../components/hooks/useConfirmSaved';
import { useServices } from '../../components/hooks/useServices';
import { useFindNet } from '../../components/tags/useFindNet';
import { createEventDraft, type OperationDraft } from '../../domain/operations/drafts';
import type { Net } from '../../generated/zod.gen';
import { useAppDispatch } from '../../store/hooks';
import { checkOperation, enqueueOperations } from '../../store/outbox/outboxThunks';

interface TagLink {
  net: Net;
  tagUid: string;
}

export interface TagLinker {
  /** Links at once, unless the tag is refused or would replace the net's current tag. */
  requestLink: (link: TagLink) => void;
  /** The link that waits for `confirmReplacement`. */
  replacement: TagLink | undefined;
  confirmReplacement: () => void;
  /** `tagOwner` is the other net that already has the tag. */
  failure: { message: string; tagOwner?: Net } | undefined;
  /** Forgets `replacement` and `failure`. */
  clearRequest: () => void;
  isBusy: boolean;
}

function createLinkDraft({ net, tagUid }: TagLink): OperationDraft {
  return { op: 'net.link_tag', payload: { id: net.id, tagUid } };
}

export function useTagLinker(onLinked: () => void): TagLinker {
  const dispatch = useAppDispatch();
  const confirmSaved = useConfirmSaved();
  const { haptics } = useServices();
  const { findByTagUid } = useFindNet();
  const [replacement, setReplacement] = useState<TagLink>();
  const [failure, setFailure] = useState<TagLinker['failure']>();

  function reportFailure(message: string, tagOwner?: Net) {
    haptics.playFeedback('error');
    setFailure({ message, tagOwner });
  }

  const saveLink = useAsyncAction(async (link: TagLink) => {
    // The read resolves to a net once it is linked, so it is logged like any other scan.
    const scanDraft = createEventDraft({ netId: link.net.id, type: 'scan' });
    try {
      await dispatch(enqueueOperations([createLinkDraft(link), scanDraft]));
      confirmSaved(`Tag linked to ${link.net.code}`);
      onLinked();
    } catch (error) {
      reportFailure(getErrorMessage(error));
    }
    setReplacement(undefined);
  });

  function requestLink(link: TagLink) {
    const { net, tagUid } = link;
    const tagOwner = findByTagUid(tagUid);
    const ruleError = dispatch(checkOperation(createLinkDraft(link)));
    setFailure(undefined);
    if (tagOwner && ruleError?.errorCode === 'duplicate_tag') {
      const message = `This tag belongs to ${tagOwner.code}. Use another tag, or unlink it there.`;
      reportFailure(message, tagOwner);
    } else if (ruleError) {
      reportFailure(getErrorMessage(ruleError));
    } else if (net.tagUid !== undefined && net.tagUid !== tagUid) {
      haptics.playFeedback('warning');
      setReplacement(link);
    } else {
      saveLink.run(link);
    }
  }

  return {
    requestLink,
    replacement,
    confirmReplacement: () => {
      if (replacement) saveLink.run(replacement);
    },
    failure,
    clearRequest: () => {
      setReplacement(undefined);
      setFailure(undefined);
    },
    isBusy: saveLink.isBusy,
  };
}
