import { formatCount } from '../../domain/format';

export function formatNetCount(netCount: number): string {
  return netCount === 0 ? 'No nets' : formatCount(netCount, 'net');
}
