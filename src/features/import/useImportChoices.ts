import { useMemo, useState } from 'react';

import type { RegisterFile } from './readRegisterFile';
import { useGetNow } from '../../components/hooks/useNow';
import {
  groupNetsByNeededDefault,
  listNeededDefaults,
  type ImportDefaults,
} from '../../domain/import/importDefaults';
import { parseNetRegister, type RegisterOptions } from '../../domain/import/parseNetRegister';
import type { LocationKind } from '../../generated/zod.gen';
import { useAppSelector } from '../../store/hooks';
import { selectRecords, selectSites } from '../../store/selectors';

export type ImportChoices = ReturnType<typeof useImportChoices>;

/** Everything that the manager decides about `file`, and the register that results. */
export function useImportChoices(file: RegisterFile) {
  const getNow = useGetNow();
  const records = useAppSelector(selectRecords);
  const sites = useAppSelector(selectSites);
  const [options, setOptions] = useState<RegisterOptions>({});
  const [register, setRegister] = useState(file.register);
  const [defaults, setDefaults] = useState<ImportDefaults>({
    siteName: sites.length === 1 ? sites[0]?.name : undefined,
  });
  const [kindsByLocationKey, setKindsByLocationKey] = useState(new Map<string, LocationKind>());

  const netsByDefault = useMemo(
    () => groupNetsByNeededDefault(register.nets, records, defaults),
    [register, records, defaults],
  );
  const neededDefaults = listNeededDefaults(netsByDefault);
  const { ambiguousDate, ambiguousDateColumns, unknownStatuses } = register;

  return {
    register,
    options,
    defaults,
    kindsByLocationKey,
    netsByDefault,
    needsDefaults: neededDefaults.length > 0,
    hasQuestions:
      ambiguousDate !== undefined || unknownStatuses.length > 0 || neededDefaults.length > 0,
    isAnswered:
      ambiguousDateColumns.length === 0 &&
      unknownStatuses.every(({ keyword }) => options.statusesByKeyword?.has(keyword)) &&
      neededDefaults.every((name) => defaults[name] !== undefined),
    changeOptions: (changes: RegisterOptions) => {
      const changedOptions = { ...options, ...changes, now: getNow() };
      setOptions(changedOptions);
      setRegister(parseNetRegister(file.text, changedOptions));
    },
    changeDefaults: (changes: ImportDefaults) => setDefaults({ ...defaults, ...changes }),
    changeLocationKind: (locationKey: string, kind: LocationKind) =>
      setKindsByLocationKey(new Map(kindsByLocationKey).set(locationKey, kind)),
  };
}
