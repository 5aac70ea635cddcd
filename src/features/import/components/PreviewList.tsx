import { useMemo, useState, type ReactElement } from 'react';

import { MessageCard, NewLocationCard, PlannedNetCard } from './PreviewCards';
import { CardList, SectionHeading, ThemedText } from '../../../components/ui';
import type { ImportPlan, NewLocation } from '../../../domain/import/planImport';
import type { TableRow } from '../../../domain/import/types';
import { listPreviewItems, type HeadingItem, type PreviewItem } from '../previewItems';

interface PreviewListProps {
  plan: ImportPlan;
  ignoredRows: readonly TableRow[];
  header: ReactElement;
  onLocationPress: (location: NewLocation) => void;
}

export function PreviewList({ plan, ignoredRows, header, onLocationPress }: PreviewListProps) {
  const [expandedTitles, setExpandedTitles] = useState<string[]>([]);
  const items = useMemo(
    () => listPreviewItems(plan, ignoredRows, expandedTitles),
    [plan, ignoredRows, expandedTitles],
  );

  function renderHeading({ title, hint, itemCount, isCollapsible }: HeadingItem) {
    const otherTitles = expandedTitles.filter((other) => other !== title);
    const action = expandedTitles.includes(title)
      ? { label: 'Show fewer', onPress: () => setExpandedTitles(otherTitles) }
      : {
          label: `Show all ${itemCount}`,
          onPress: () => setExpandedTitles([...otherTitles, title]),
        };
    return (
      <>
        <SectionHeading title={title} action={isCollapsible ? action : undefined} />
        {hint !== undefined && (
          <ThemedText font="small" color="textSecondary">
            {hint}
          </ThemedText>
        )}
      </>
    );
  }

  function renderItem({ item }: { item: PreviewItem }) {
    switch (item.type) {
      case 'heading':
        return renderHeading(item);
      case 'location':
        return (
          <NewLocationCard
            location={item.location}
            onPress={() => onLocationPress(item.location)}
          />
        );
      case 'net':
        return <PlannedNetCard plannedNet={item.plannedNet} />;
      default:
        return <MessageCard item={item} />;
    }
  }

  return (
    <CardList
      data={items}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
}
