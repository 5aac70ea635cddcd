import { useMemo, type ReactNode } from 'react';

import { OptionSheet } from '../../../components/ui';
import type { Net } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectLocationsById, selectNets, selectSitesById } from '../../../store/selectors';

interface NetPickerSheetProps {
  isUntaggedOnly?: boolean;
  selectedNetId?: string;
  footer?: ReactNode;
  onSelect: (net: Net) => void;
  onClose: () => void;
}

/** Picks the net to link a tag to. Nets with no tag come first. */
export function NetPickerSheet(props: NetPickerSheetProps) {
  const { isUntaggedOnly = false, selectedNetId, footer, onSelect, onClose } = props;
  const nets = useAppSelector(selectNets);
  const locations = useAppSelector(selectLocationsById);
  const sites = useAppSelector(selectSitesById);

  const options = useMemo(() => {
    const untaggedNets = nets.filter(({ tagUid }) => tagUid === undefined);
    const taggedNets = isUntaggedOnly ? [] : nets.filter(({ tagUid }) => tagUid !== undefined);
    return [...untaggedNets, ...taggedNets].map((net) => {
      const details = [
        net.tagUid && 'Has a tag',
        net.name,
        locations.get(net.locationId)?.name,
        sites.get(net.siteId)?.name,
      ];
      return { value: net.id, label: net.code, description: details.filter(Boolean).join(' · ') };
    });
  }, [isUntaggedOnly, locations, nets, sites]);

  return (
    <OptionSheet
      title="Choose the net"
      options={options}
      selectedValue={selectedNetId}
      emptyMessage="There are no nets yet. Scan a tag and register it to a new net."
      footer={footer}
      onSelect={(netId) => {
        const net = nets.find(({ id }) => id === netId);
        if (net) onSelect(net);
      }}
      onClose={onClose}
    />
  );
}
