import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { NetCard } from '../../../components/nets/NetCard';
import type { Net } from '../../../generated/zod.gen';

interface LongPressNetCardProps extends ComponentProps<typeof NetCard> {
  onLongPress: (net: Net) => void;
}

/** A recognised long press cancels the card's own press. */
export const LongPressNetCard = memo(function LongPressNetCard({
  onLongPress,
  ...cardProps
}: LongPressNetCardProps) {
  const { net } = cardProps;
  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .withTestId(`long-press-${net.code}`)
    .onStart(() => onLongPress(net));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <NetCard {...cardProps} />
      </View>
    </GestureDetector>
  );
});
