import { useAppSelector } from '../../store/hooks';
import { selectSites } from '../../store/selectors';
import { OptionInput, type OptionInputProps } from '../ui';

type SiteInputProps = Pick<OptionInputProps<string>, 'value' | 'errorMessage' | 'onChange'>;

export function SiteInput(inputProps: SiteInputProps) {
  const sites = useAppSelector(selectSites);
  return (
    <OptionInput
      {...inputProps}
      label="Site"
      options={sites.map(({ id, name }) => ({ value: id, label: name }))}
      emptyMessage="There is no site yet. Add one under More, in Sites & locations."
    />
  );
}
