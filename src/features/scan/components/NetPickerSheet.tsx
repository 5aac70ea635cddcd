import { useMemo, type ReactNode } from 'react';

import { OptionSheet, type Option } from '../../../components/ui';
import { listUntaggedNets } from '../../../domain/untaggedNets';
import type { Net } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectNets } from '../../../store/selectors';

interface NetPickerSheetProps {
  isUntaggedOnly?: boolean;
  /** A sheet that opens from this one. */
  children?: ReactNode;
  onSelect: (net: Net) => void;
  onClose: () => void;
}

function createNetOption({ id, code, name, tagUid }: Net): Option<string> {
  const tagText = tagUid === undefined ? 'No tag' : 'Has a tag';
  return { value: id, label: code, description: name ? `${name} · ${tagText}` : tagText };
}

/** Picks the net to link a tag to. Nets with no tag come first. */
export function NetPickerSheet({
  isUntaggedOnly = false,
  children,
  onSelect,
  onClose,
}: NetPickerSheetProps) {
  const nets = useAppSelector(selectNets);
  const options = useMemo(() => {
    const taggedNets = isUntaggedOnly ? [] : nets.filter(({ tagUid }) => tagUid !== undefined);
    return [...listUntaggedNets(nets), ...taggedNets].map(createNetOption);
  }, [isUntaggedOnly, nets]);

  return (
    <OptionSheet
      title="Choose the net"
      options={options}
      emptyMessage="There are no nets yet. Scan a tag and register it to a new net."
      footer={children}
      onSelect={(netId) => {
        const net = nets.find(({ id }) => id === netId);
        if (net) onSelect(net);
      }}
      onClose={onClose}
    />
  );
}
