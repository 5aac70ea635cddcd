import { LOCATION_KIND_LABELS } from '../../domain/labels';
import { isLocationKindAllowed, REQUIRED_LOCATION_KINDS } from '../../domain/transitions';
import type { NetStatus } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectLocations, selectSites } from '../../store/selectors';
import { LOCATION_KIND_ICONS } from '../icons';
import { OptionInput, type OptionInputProps } from '../ui';

interface LocationInputProps extends Omit<
  OptionInputProps<string>,
  'options' | 'emptyMessage' | 'hint'
> {
  /** Offers only the locations where a net with this status can be. */
  status: NetStatus;
  /** This site's locations come first. */
  currentSiteId?: string;
}

export function LocationInput({ status, currentSiteId, ...inputProps }: LocationInputProps) {
  const sites = useAppSelector(selectSites);
  const locations = useAppSelector(selectLocations);

  const options = [...sites]
    .sort((left, right) => Number(right.id === currentSiteId) - Number(left.id === currentSiteId))
    .flatMap((site) =>
      locations
        .filter(({ siteId, kind }) => siteId === site.id && isLocationKindAllowed(status, kind))
        .map(({ id, name, kind }) => ({
          value: id,
          label: name,
          description: `${LOCATION_KIND_LABELS[kind]} at ${site.name}`,
          icon: LOCATION_KIND_ICONS[kind],
        })),
    );
  const requiredKind = REQUIRED_LOCATION_KINDS[status];
  const kindName = requiredKind ? LOCATION_KIND_LABELS[requiredKind].toLowerCase() : 'location';
  const advice = inputProps.footerAction ? '' : ' A site manager can add one.';

  return (
    <OptionInput
      {...inputProps}
      options={options}
      hint={options.find((option) => option.value === inputProps.value)?.description}
      emptyMessage={`There is no ${kindName} yet.${advice}`}
    />
  );
}
