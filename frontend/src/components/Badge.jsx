import { View } from 'react-native';
import { useTheme } from '../styles';
import { Text } from './Text';

const STATUSES = {
  green: ['active', 'paid', 'approved', 'accepted', 'resolved'],
  amber: ['pending_review', 'under_review', 'in_progress', 'partial'],
  red: ['overdue', 'rejected', 'declined', 'terminated', 'reversed', 'urgent'],
  blue: ['pending', 'unpaid', 'upcoming', 'open', 'sent'],
};

export const toneOf = (status) =>
  Object.keys(STATUSES).find((tone) => STATUSES[tone].includes(status)) ?? 'gray';

const pill = { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 12 };

/** Its colour follows `status`, unless `tone` names one. */
export function Badge({ label, status, tone = toneOf(status), style }) {
  const { tones } = useTheme();
  return (
    <View style={[pill, { backgroundColor: tones[tone].background }, style]}>
      <Text variant="tag" color={tone} align="center">
        {label}
      </Text>
    </View>
  );
}
