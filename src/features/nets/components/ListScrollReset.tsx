import { useFlashListContext } from '@shopify/flash-list';
import { useEffect } from 'react';

/** Placed in a CardList's header, it scrolls that list to the top whenever `resetKey` changes. */
export function ListScrollReset({ resetKey }: { resetKey: string }) {
  const list = useFlashListContext();
  useEffect(() => {
    list?.getRef()?.scrollToTop();
  }, [list, resetKey]);
  return null;
}
