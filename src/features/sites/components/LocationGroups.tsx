import { Fragment } from 'react';

import { LOCATION_KIND_ICONS } from '../../../components/icons';
import { selectNetCounts } from '../../../components/sites/selectNetCounts';
import { LinkRow, RowGroup, SectionHeading } from '../../../components/ui';
import { LOCATION_KIND_LABELS } from '../../../domain/labels';
import { describeNetCounts } from '../../../domain/siteContents';
import { zLocationKind, type SiteLocation } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';

interface LocationGroupsProps {
  locations: readonly SiteLocation[];
  onPress: (locationId: string) => void;
}

export function LocationGroups({ locations, onPress }: LocationGroupsProps) {
  const netCounts = useAppSelector(selectNetCounts);
  return zLocationKind.options.map((kind) => {
    const group = locations.filter((location) => location.kind === kind);
    if (group.length === 0) return null;
    return (
      <Fragment key={kind}>
        <SectionHeading title={`${LOCATION_KIND_LABELS[kind]}s`} />
        <RowGroup>
          {group.map(({ id, name }) => (
            <LinkRow
              key={id}
              title={name}
              subtitle={describeNetCounts(netCounts.get(id))}
              icon={LOCATION_KIND_ICONS[kind]}
              tone={netCounts.has(id) ? 'success' : 'neutral'}
              onPress={() => onPress(id)}
            />
          ))}
        </RowGroup>
      </Fragment>
    );
  });
}
