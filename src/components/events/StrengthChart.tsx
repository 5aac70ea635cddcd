import { useState } from 'react';
import { View } from 'react-native';

import { StrengthPlot } from './StrengthPlot';
import { listStrengthResults, summariseStrengthResults } from '../../domain/events/strengthHistory';
import { formatCount } from '../../domain/format';
import { getNetEvents } from '../../domain/records/queries';
import type { Net } from '../../generated/zod.gen';
import { selectIsHistoryLoaded } from '../../store/cache/cacheSlice';
import { useAppSelector } from '../../store/hooks';
import { selectRecords } from '../../store/selectors';
import { Badge, BadgeRow, Card, LoadingView } from '../ui';

/** Used until the first layout. It fits the narrowest phone. */
const INITIAL_WIDTH = 254;

/** A card with the net's test results over time. It renders nothing when there is no result. */
export function StrengthChart({ net }: { net: Net }) {
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const events = useAppSelector((state) => getNetEvents(selectRecords(state), net.id));
  const [width, setWidth] = useState(INITIAL_WIDTH);

  if (!isHistoryLoaded && net.testResultKg !== undefined) {
    return <LoadingView message="Loading strength tests…" />;
  }
  const results = listStrengthResults(net, events);
  if (results.length === 0) return null;
  const failureCount = results.filter(({ isFailure }) => isFailure).length;

  return (
    <Card title="Strength over time">
      <View
        accessible
        role="img"
        aria-label={summariseStrengthResults(results, net.minimumStrengthKg)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <StrengthPlot results={results} minimumStrengthKg={net.minimumStrengthKg} width={width} />
      </View>
      <BadgeRow>
        <Badge label={formatCount(results.length, 'test')} tone="neutral" />
        {failureCount > 0 && <Badge label={`${failureCount} failed`} tone="danger" icon="close" />}
      </BadgeRow>
    </Card>
  );
}
