import { useState } from 'react';

import { NetOperationSheet, type NetOperationName } from './NetOperationSheet';
import { ServiceRecordSheet } from '../../../components/reports/ServiceRecordSheet';
import { LinkRow, RowGroup, SectionHeading } from '../../../components/ui';
import type { Net } from '../../../generated/zod.gen';
import { useAppNavigation } from '../../../navigation/routes';

/** A manager's less frequent actions. An archived net keeps Service record and Unlink tag. */
export function NetManagementSection({ net }: { net: Net }) {
  const navigation = useAppNavigation();
  const [operationName, setOperationName] = useState<NetOperationName>();
  const [isExporting, setIsExporting] = useState(false);
  const hasTag = net.tagUid !== undefined;
  return (
    <>
      <SectionHeading title="Manage" />
      <RowGroup>
        {!net.archived && (
          <LinkRow
            icon="checkbox-outline"
            title="Create task"
            subtitle="Assign a wash or an inspection"
            onPress={() => navigation.navigate('TaskForm', { netId: net.id })}
          />
        )}
        <LinkRow
          icon="document-text-outline"
          title="Service record"
          subtitle="Origin and full history as a PDF"
          onPress={() => setIsExporting(true)}
        />
        {hasTag && !net.archived && (
          <LinkRow
            icon="pricetag-outline"
            title="Replace tag"
            subtitle="When it is lost or damaged"
            onPress={() => navigation.navigate('LinkTag', { netId: net.id })}
          />
        )}
        {hasTag && (
          <LinkRow
            icon="unlink-outline"
            title="Unlink tag"
            subtitle="Free the tag for another net"
            onPress={() => setOperationName('net.unlink_tag')}
          />
        )}
        {!net.archived && (
          <LinkRow
            icon="archive-outline"
            tone="danger"
            title="Archive net"
            subtitle="When it is retired or sold"
            onPress={() => setOperationName('net.archive')}
          />
        )}
      </RowGroup>
      {isExporting && <ServiceRecordSheet net={net} onClose={() => setIsExporting(false)} />}
      {operationName && (
        <NetOperationSheet
          net={net}
          op={operationName}
          onClose={() => setOperationName(undefined)}
        />
      )}
    </>
  );
}
