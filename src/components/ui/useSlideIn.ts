import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const DISTANCE = 96;
/** As long as the interval of a double tap. */
const DURATION_MS = 300;

/** Slides a view up to its position when it mounts. */
export function useSlideIn() {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));
  const [isSliding, setIsSliding] = useState(true);

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(() => setIsSliding(false));
    return () => animation.stop();
  }, [translateY]);

  return { slideStyle: { transform: [{ translateY }] }, isSliding };
}
