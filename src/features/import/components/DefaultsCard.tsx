import { NameInput } from './NameInput';
import { Card, OptionInput, ThemedText, type Option } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { ImportDefaults, NetsByDefault } from '../../../domain/import/importDefaults';
import { useAppSelector } from '../../../store/hooks';
import { selectLocations, selectSites } from '../../../store/selectors';
import { STATUS_OPTIONS } from '../options';

interface DefaultsCardProps {
  netsByDefault: NetsByDefault;
  /** The site of each net in the file. */
  fileSiteNames: (string | undefined)[];
  defaults: ImportDefaults;
  onChange: (changes: ImportDefaults) => void;
}

const BY_LOCATION_OPTION: Option<'by_location'> = {
  value: 'by_location',
  label: 'By location',
  description: 'Deployed at a cage, Storage in a warehouse, Dirty at a washing station',
  icon: 'location-outline',
};

export function DefaultsCard(props: DefaultsCardProps) {
  const { netsByDefault, fileSiteNames, defaults, onChange } = props;
  const sites = useAppSelector(selectSites);
  const locations = useAppSelector(selectLocations);
  const cageNames = locations.filter(({ kind }) => kind === 'cage').map(({ name }) => name);
  const otherNames = locations.filter(({ kind }) => kind !== 'cage').map(({ name }) => name);

  const isNeeded = (name: keyof ImportDefaults) => netsByDefault[name].length > 0;
  const getHint = (name: keyof ImportDefaults, subject: string, missingValue: string) =>
    `For ${formatCount(netsByDefault[name].length, subject)} with no ${missingValue}.`;

  return (
    <Card title="Missing values">
      <ThemedText color="textSecondary">Choose what to use for empty cells.</ThemedText>
      {isNeeded('status') && (
        <OptionInput
          label="Status"
          hint={getHint('status', 'net', 'status')}
          options={[BY_LOCATION_OPTION, ...STATUS_OPTIONS]}
          value={defaults.status}
          onChange={(status) => onChange({ status })}
        />
      )}
      {isNeeded('siteName') && (
        <NameInput
          label="Site"
          hint={getHint('siteName', 'net', 'site')}
          newLabel="New site"
          names={[...sites.map(({ name }) => name), ...fileSiteNames]}
          value={defaults.siteName}
          onChange={(siteName) => onChange({ siteName })}
        />
      )}
      {isNeeded('locationName') && (
        <NameInput
          label="Location"
          hint={getHint('locationName', 'net', 'location')}
          newLabel="New location"
          names={[...otherNames, 'Net store', ...cageNames]}
          value={defaults.locationName}
          onChange={(locationName) => onChange({ locationName })}
        />
      )}
      {isNeeded('cageName') && (
        <NameInput
          label="Cage"
          hint={getHint('cageName', 'deployed net', 'location')}
          newLabel="New cage"
          names={[...cageNames, 'Unknown cage']}
          value={defaults.cageName}
          onChange={(cageName) => onChange({ cageName })}
        />
      )}
    </Card>
  );
}
