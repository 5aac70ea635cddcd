import { LinkRow, RowGroup, ScreenLayout, type IconName } from '../../../components/ui';
import { ROLE_LABELS } from '../../../domain/labels';
import type { Role } from '../../../generated/zod.gen';
import type { SignedInParamList, TabScreenProps } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';

type RouteWithoutParams = {
  [Name in keyof SignedInParamList]: undefined extends SignedInParamList[Name] ? Name : never;
}[keyof SignedInParamList];

interface MenuItem {
  route: RouteWithoutParams;
  title: string;
  subtitle: string;
  icon: IconName;
  /** Omitted when every role sees the item. */
  roles?: Role[];
}

const MENU_GROUPS: MenuItem[][] = [
  [
    {
      route: 'ActivityLog',
      title: 'Activity log',
      subtitle: 'Who did what, and when',
      icon: 'list-outline',
    },
    {
      route: 'TimeClock',
      title: 'Time clock',
      subtitle: 'Shifts and weekly hours',
      icon: 'time-outline',
    },
    {
      route: 'Reports',
      title: 'Reports',
      subtitle: 'Integrity reports as PDF',
      icon: 'document-text-outline',
      roles: ['manager'],
    },
  ],
  [
    {
      route: 'Inventory',
      title: 'Inventory',
      subtitle: 'Where every net is',
      icon: 'layers-outline',
    },
    {
      route: 'ScanMany',
      title: 'Scan many',
      subtitle: 'One action for a whole load',
      icon: 'copy-outline',
      roles: ['manager', 'workshop', 'logistics'],
    },
    {
      route: 'StockTake',
      title: 'Stock-take',
      subtitle: 'Check what is at a location',
      icon: 'clipboard-outline',
      roles: ['manager', 'logistics'],
    },
    {
      route: 'TagNets',
      title: 'Tag nets',
      subtitle: 'Link tags, one net after another',
      icon: 'pricetags-outline',
      roles: ['manager'],
    },
  ],
  [
    {
      route: 'People',
      title: 'People',
      subtitle: 'Members and invitations',
      icon: 'people-outline',
      roles: ['manager'],
    },
    {
      route: 'Sites',
      title: 'Sites & locations',
      subtitle: 'Cages, stores and wash bays',
      icon: 'location-outline',
      roles: ['manager'],
    },
    {
      route: 'Settings',
      title: 'Settings',
      subtitle: 'Profile, notifications and sync',
      icon: 'settings-outline',
    },
  ],
];

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { member } = useSession();
  return (
    <ScreenLayout title="More" subtitle={`${member.name} · ${ROLE_LABELS[member.role]}`}>
      {MENU_GROUPS.map((items, groupIndex) => (
        <RowGroup key={groupIndex}>
          {items
            .filter(({ roles }) => roles?.includes(member.role) ?? true)
            .map(({ route, title, subtitle, icon }) => (
              <LinkRow
                key={route}
                title={title}
                subtitle={subtitle}
                icon={icon}
                onPress={() => navigation.navigate(route)}
              />
            ))}
        </RowGroup>
      ))}
    </ScreenLayout>
  );
}
