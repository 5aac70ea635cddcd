import { useNavigation } from '@react-navigation/native';

import { ScreenLayout, type ScreenLayoutProps } from './ui';

export type DetailScreenLayoutProps = Omit<ScreenLayoutProps, 'onBack'>;

/** The layout of a screen that is pushed on a stack. */
export function DetailScreenLayout(layoutProps: DetailScreenLayoutProps) {
  const navigation = useNavigation();
  const goBack = () => {
    // A second tap can land while the screen slides out.
    if (navigation.isFocused()) navigation.goBack();
  };
  return <ScreenLayout {...layoutProps} onBack={goBack} />;
}
