import { useState, type ComponentProps } from 'react';

import { formatCount } from '../../domain/format';
import type { Net } from '../../generated/zod.gen';
import { Banner, CardList, Sheet, ThemedText } from '../ui';

const MAX_INLINE_CODE_COUNT = 30;

interface NetCodesBannerProps extends Pick<ComponentProps<typeof Banner>, 'tone' | 'icon'> {
  title: string;
  nets: readonly Net[];
}

/** Names each of `nets`. A long list continues in a sheet of its own. */
export function NetCodesBanner({ nets, ...bannerProps }: NetCodesBannerProps) {
  const [isListOpen, setIsListOpen] = useState(false);
  if (nets.length === 0) return null;

  const codes = nets.slice(0, MAX_INLINE_CODE_COUNT).map(({ code }) => code);
  const isTruncated = codes.length < nets.length;
  const showAllAction = {
    label: `Show all ${formatCount(nets.length, 'net')}`,
    onPress: () => setIsListOpen(true),
  };
  return (
    <>
      <Banner
        {...bannerProps}
        message={codes.join(', ') + (isTruncated ? '…' : '')}
        action={isTruncated ? showAllAction : undefined}
      />
      {isListOpen && (
        <Sheet title={bannerProps.title} isScrollable={false} onClose={() => setIsListOpen(false)}>
          <CardList
            data={nets}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ThemedText>{item.code}</ThemedText>}
          />
        </Sheet>
      )}
    </>
  );
}
