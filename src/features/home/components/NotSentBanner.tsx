import { Banner } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectNotSentCount } from '../../../store/outbox/notSentSelectors';

export function NotSentBanner() {
  const navigation = useAppNavigation();
  const count = useAppSelector(selectNotSentCount);
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      message={`${formatCount(count, 'change was', 'changes were')} not sent.`}
      action={{ label: 'Review', onPress: () => navigation.navigate('NotSent') }}
    />
  );
}
