import { Chip, FilterChip, type Option } from './ui';
import { ROLE_LABELS } from '../domain/labels';
import { useAppSelector, useSession } from '../store/hooks';
import { selectMembers } from '../store/selectors';

interface PersonFilterChipsProps {
  /** The chip that selects the signed-in member, such as "My tasks". */
  ownLabel: string;
  /** Listed before the members. */
  extraOptions?: readonly Option<string>[];
  /** A member's id, or undefined for everyone. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** For a manager's FilterBar: one tap for their own records, and a menu of the other members. */
export function PersonFilterChips({
  ownLabel,
  extraOptions = [],
  value,
  onChange,
}: PersonFilterChipsProps) {
  const { member } = useSession();
  const isOwnSelected = value === member.id;
  const memberOptions = useAppSelector(selectMembers)
    .filter(({ id }) => id !== member.id)
    .map(({ id, name, role, active }) => ({
      value: id,
      label: name,
      description: active ? ROLE_LABELS[role] : 'Deactivated',
    }));
  return (
    <>
      <Chip
        label={ownLabel}
        isSelected={isOwnSelected}
        onPress={() => onChange(isOwnSelected ? undefined : member.id)}
      />
      <FilterChip
        label="Person"
        allLabel="Everyone"
        options={[...extraOptions, ...memberOptions]}
        value={isOwnSelected ? undefined : value}
        onChange={onChange}
      />
    </>
  );
}
