import { StyleSheet, View } from 'react-native';

import { OptionRow } from '../../../components/ui';
import { ROLE_LABELS } from '../../../domain/labels';
import { zRole, type Role } from '../../../generated/zod.gen';
import { theme } from '../../../theme/theme';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  manager: 'Can do everything, and manages people',
  diver: 'Deploys, recovers and inspects nets',
  workshop: 'Washes, repairs, treats and tests nets',
  logistics: 'Moves and stores nets',
};

interface RoleOptionsProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleOptions({ value, onChange }: RoleOptionsProps) {
  return (
    <View role="radiogroup" style={styles.options}>
      {zRole.options.map((role) => (
        <OptionRow
          key={role}
          option={{ value: role, label: ROLE_LABELS[role], description: ROLE_DESCRIPTIONS[role] }}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: theme.space.sm },
});
