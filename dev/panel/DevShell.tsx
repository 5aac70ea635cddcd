import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevPanel } from './DevPanel';
import { App } from '../../src/App';
import { Icon, IconButton } from '../../src/components/ui';
import { theme } from '../../src/theme/theme';
import type { FakeServices } from '../fakes/createFakeServices';

const APP_WIDTH = theme.size.maxSheetWidth;
const PANEL_WIDTH = 360;

/** The app with the panel beside it, or behind a handle where the window is narrow. */
export function DevShell({ services }: { services: FakeServices }) {
  const isWide = useWindowDimensions().width >= APP_WIDTH + PANEL_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [startCount, setStartCount] = useState(0);

  const closePanel = () => setIsPanelOpen(false);
  const restartApp = () => {
    closePanel();
    setStartCount((count) => count + 1);
  };
  const panel = <DevPanel services={services} onRestart={restartApp} onDone={closePanel} />;

  return (
    <View style={styles.shell}>
      <View style={isWide && styles.fill} />
      <View style={isWide ? styles.app : styles.fill}>
        <App key={startCount} services={services} />
      </View>
      {isWide && (
        <View style={styles.sidebar}>
          <View style={styles.panel}>{panel}</View>
        </View>
      )}
      {!isWide && !isPanelOpen && (
        <Pressable
          role="button"
          aria-label="Open dev panel"
          hitSlop={theme.space.sm}
          onPress={() => setIsPanelOpen(true)}
          style={styles.handle}
        >
          <Icon name="chevron-back" color={theme.color.onAccent} size={14} />
        </Pressable>
      )}
      {!isWide && isPanelOpen && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <IconButton label="Close dev panel" icon="close" color="onAccent" onPress={closePanel} />
          {panel}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: theme.color.text },
  fill: { flex: 1 },
  app: { width: APP_WIDTH },
  sidebar: { flex: 1, minWidth: PANEL_WIDTH },
  panel: { flex: 1, width: PANEL_WIDTH },
  overlay: { paddingTop: theme.size.control, backgroundColor: theme.color.text },
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    paddingVertical: theme.space.xl,
    borderTopLeftRadius: theme.radius.input,
    borderBottomLeftRadius: theme.radius.input,
    backgroundColor: theme.color.backdrop,
  },
});
