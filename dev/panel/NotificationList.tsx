import { useSyncExternalStore } from 'react';

import { Card, LinkRow, ThemedText } from '../../src/components/ui';
import type { FakePushGateway } from '../fakes/FakePushGateway';

interface NotificationListProps {
  pushGateway: FakePushGateway;
  onOpened: () => void;
}

export function NotificationList({ pushGateway, onOpened }: NotificationListProps) {
  const notifications = useSyncExternalStore(
    pushGateway.onReceive,
    () => pushGateway.shownNotifications,
  );
  return (
    <Card title="Shown notifications">
      {notifications.length === 0 && <ThemedText color="textSecondary">None yet.</ThemedText>}
      {notifications.map((notification, index) => (
        <LinkRow
          key={index}
          title={notification.text}
          onPress={() => {
            pushGateway.openNotification(notification);
            onOpened();
          }}
        />
      ))}
    </Card>
  );
}
