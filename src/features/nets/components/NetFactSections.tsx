import { Card, KeyValueRow, RowGroup, SectionHeading, ThemedText } from '../../../components/ui';
import { formatCalendarDate } from '../../../domain/format';
import type { Net } from '../../../generated/zod.gen';

function formatMeasure(value: number | undefined, unit: string): string | undefined {
  return value === undefined ? undefined : `${value} ${unit}`;
}

interface FactSectionProps {
  title: string;
  /** Undefined values are left out. */
  valuesByLabel: Record<string, string | undefined>;
}

function FactSection({ title, valuesByLabel }: FactSectionProps) {
  const rows = Object.entries(valuesByLabel).filter(([, value]) => value !== undefined);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {rows.map(([label, value]) => (
          <KeyValueRow key={label} label={label} value={value} />
        ))}
      </RowGroup>
    </>
  );
}

/** What the net is and where it came from. */
export function NetFactSections({ net }: { net: Net }) {
  return (
    <>
      <FactSection
        title="About this net"
        valuesByLabel={{
          Name: net.name,
          Material: net.material,
          'Mesh size': formatMeasure(net.meshMm, 'mm'),
          Circumference: formatMeasure(net.circumferenceM, 'm'),
          Depth: formatMeasure(net.depthM, 'm'),
          Tag: net.tagUid === undefined ? 'No tag' : 'Linked',
        }}
      />
      <FactSection
        title="Origin"
        valuesByLabel={{
          Manufacturer: net.manufacturer,
          Supplier: net.supplier,
          'Serial number': net.serialNumber,
          Purchased: net.purchaseDate && formatCalendarDate(net.purchaseDate),
        }}
      />
      {net.note !== undefined && (
        <>
          <SectionHeading title="Note" />
          <Card>
            <ThemedText>{net.note}</ThemedText>
          </Card>
        </>
      )}
    </>
  );
}
