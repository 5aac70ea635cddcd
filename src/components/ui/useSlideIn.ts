import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from './TouchBlocker';

const DISTANCE = 96;

/** Slides a view up to its position when it mounts. */
export function useSlideIn() {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));
  const [isSliding, setIsSliding] = useState(true);

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DOUBLE_TAP_INTERVAL_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(() => setIsSliding(false));
    return () => animation.stop();
  }, [translateY]);

  return { slideStyle: { transform: [{ translateY }] }, isSliding };
}
