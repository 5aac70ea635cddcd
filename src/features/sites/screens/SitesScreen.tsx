import { useState } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { selectNetCounts } from '../../../components/sites/selectNetCounts';
import {
  Button,
  EmptyView,
  LinkRow,
  RowGroup,
  ThemedText,
  type ButtonAction,
} from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectLocations, selectSites } from '../../../store/selectors';
import { SiteFormSheet } from '../components/SiteFormSheet';

export function SitesScreen({ navigation }: ScreenProps<'Sites'>) {
  const sites = useAppSelector(selectSites);
  const locations = useAppSelector(selectLocations);
  const netCounts = useAppSelector(selectNetCounts);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const addAction: ButtonAction = {
    label: 'Add site',
    icon: 'add',
    onPress: () => setIsFormOpen(true),
  };
  const openSite = (siteId: string) => navigation.navigate('SiteDetail', { siteId });

  function describeContents(siteId: string): string {
    const locationCount = locations.filter((location) => location.siteId === siteId).length;
    if (locationCount === 0) return 'No locations yet. Open it to add one.';
    const netCount = netCounts.get(siteId)?.activeCount ?? 0;
    return `${formatCount(locationCount, 'location')} · ${formatCount(netCount, 'net')}`;
  }

  return (
    <DetailScreenLayout
      title="Sites & locations"
      footer={sites.length > 0 && <Button {...addAction} isLarge />}
    >
      {sites.length === 0 ? (
        <EmptyView
          icon="location-outline"
          title="No sites yet"
          message="A site is a farm or a shore base. Add one, then its cages and warehouses."
          actions={[addAction]}
        />
      ) : (
        <RowGroup>
          {sites.map(({ id, name, licenceNumber }) => (
            <LinkRow
              key={id}
              title={name}
              subtitle={describeContents(id)}
              icon="location-outline"
              onPress={() => openSite(id)}
            >
              {licenceNumber !== undefined && (
                <ThemedText font="small" color="textSecondary">
                  Licence {licenceNumber}
                </ThemedText>
              )}
            </LinkRow>
          ))}
        </RowGroup>
      )}
      {isFormOpen && <SiteFormSheet onSaved={openSite} onClose={() => setIsFormOpen(false)} />}
    </DetailScreenLayout>
  );
}
