import { useEffect, useMemo, useState } from 'react';

import { filterNets, searchNets, type NetFilter } from '../../domain/netFilter';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectAllNets } from '../../store/selectors';

/** The Net list's search text and filter, and the nets that match both. */
export function useNetQuery(routeFilter: NetFilter | undefined, todayNumber: number) {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<NetFilter>({});

  function resetQuery(newFilter: NetFilter = {}) {
    setSearchText('');
    setFilter(newFilter);
  }

  const [previousRouteFilter, setPreviousRouteFilter] = useState<NetFilter>();
  if (routeFilter !== previousRouteFilter) {
    setPreviousRouteFilter(routeFilter);
    if (routeFilter) resetQuery(routeFilter);
  }
  // Clearing the param lets the same filter object apply again after the user has changed a chip.
  useEffect(() => {
    if (routeFilter) navigation.setParams({ filter: undefined });
  }, [navigation, routeFilter]);

  // Two steps, so that a keystroke does not repeat the filter's due-date arithmetic.
  const allNets = useAppSelector(selectAllNets);
  const filteredNets = useMemo(
    () => filterNets(allNets, filter, todayNumber),
    [allNets, filter, todayNumber],
  );
  const nets = useMemo(() => searchNets(filteredNets, searchText), [filteredNets, searchText]);

  const isFiltered = searchText.trim() !== '' || Object.values(filter).some(Boolean);
  const hasAnyNets = allNets.length > 0;
  return { nets, hasAnyNets, searchText, setSearchText, filter, setFilter, isFiltered, resetQuery };
}
