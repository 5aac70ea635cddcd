import { Card, KeyValueRow, RowGroup, SectionHeading, ThemedText } from '../../../components/ui';
import {
  getIdentityAttributes,
  getOriginAttributes,
  type ValuesByLabel,
} from '../../../domain/netAttributes';
import type { Net } from '../../../generated/zod.gen';

interface FactSectionProps {
  title: string;
  /** Undefined values are left out. */
  valuesByLabel: ValuesByLabel;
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
      <FactSection title="About this net" valuesByLabel={getIdentityAttributes(net)} />
      <FactSection title="Origin" valuesByLabel={getOriginAttributes(net)} />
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
