import { useState } from 'react';

import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { LocationFormSheet } from '../../../components/sites/LocationFormSheet';
import { selectNetCounts } from '../../../components/sites/selectNetCounts';
import {
  Button,
  EmptyView,
  KeyValueRow,
  RowGroup,
  type ButtonAction,
} from '../../../components/ui';
import type { NetFilter } from '../../../domain/netFilter';
import { describeNetCounts } from '../../../domain/siteContents';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectLocations, selectSitesById } from '../../../store/selectors';
import { DeleteControl } from '../components/DeleteControl';
import { DeleteSheet, type DeleteTarget } from '../components/DeleteSheet';
import { LocationList } from '../components/LocationList';
import { SiteFormSheet } from '../components/SiteFormSheet';

export function SiteDetailScreen({ navigation, route }: ScreenProps<'SiteDetail'>) {
  const { siteId } = route.params;
  const site = useAppSelector((state) => selectSitesById(state).get(siteId));
  const netCounts = useAppSelector((state) => selectNetCounts(state).get(siteId));
  const locations = useAppSelector(selectLocations).filter(
    (location) => location.siteId === siteId,
  );
  const [isEditingSite, setIsEditingSite] = useState(false);
  const [isAddingLocation, setIsAddingLocation] = useState(false);
  const [editedLocationId, setEditedLocationId] = useState<string>();
  const [deleteTarget, setDeleteTarget] = useState<DeleteTarget>();
  const showSites = () => navigation.popTo('Sites');

  if (!site || site.deleted) {
    return (
      <DetailScreenLayout title={site?.name ?? 'Site'}>
        <EmptyView
          icon="location-outline"
          tone="neutral"
          title="This site has been deleted"
          message="History keeps its name."
          actions={[{ label: 'Show all sites', onPress: showSites }]}
        />
      </DetailScreenLayout>
    );
  }

  function closeForms() {
    setIsEditingSite(false);
    setEditedLocationId(undefined);
  }

  function confirmDelete(target: DeleteTarget) {
    closeForms();
    setDeleteTarget(target);
  }

  function showNets(filter: NetFilter) {
    closeForms();
    navigation.navigate('FilteredNetList', { filter });
  }

  const editedLocation = locations.find(({ id }) => id === editedLocationId);
  const addAction: ButtonAction = {
    label: 'Add location',
    icon: 'add',
    onPress: () => setIsAddingLocation(true),
  };

  return (
    <DetailScreenLayout
      title={site.name}
      headerActions={[
        { label: 'Edit site', icon: 'create-outline', onPress: () => setIsEditingSite(true) },
      ]}
      footer={locations.length > 0 && <Button {...addAction} isLarge />}
      isScrollable={false}
    >
      <LocationList
        locations={locations}
        onPress={setEditedLocationId}
        header={
          <RowGroup>
            <KeyValueRow label="Licence number" value={site.licenceNumber ?? 'Not set'} />
            <KeyValueRow label="At this site" value={describeNetCounts(netCounts)} />
          </RowGroup>
        }
        emptyView={
          <EmptyView
            icon="help-buoy-outline"
            title="No locations yet"
            message="Every net is at a location. Add this site's cages, warehouses and washing stations."
            actions={[addAction]}
          />
        }
      />
      {isEditingSite && (
        <SiteFormSheet site={site} onClose={closeForms}>
          <DeleteControl
            target={{ ...site, recordType: 'site' }}
            onDelete={confirmDelete}
            onShowNets={showNets}
          />
        </SiteFormSheet>
      )}
      {isAddingLocation && (
        <LocationFormSheet initialSiteId={siteId} onClose={() => setIsAddingLocation(false)} />
      )}
      {editedLocation && (
        <LocationFormSheet location={editedLocation} onClose={closeForms}>
          <DeleteControl
            target={{ ...editedLocation, recordType: 'location' }}
            onDelete={confirmDelete}
            onShowNets={showNets}
          />
        </LocationFormSheet>
      )}
      {deleteTarget && (
        <DeleteSheet
          target={deleteTarget}
          onDeleted={deleteTarget.recordType === 'site' ? showSites : undefined}
          onClose={() => setDeleteTarget(undefined)}
        />
      )}
    </DetailScreenLayout>
  );
}
