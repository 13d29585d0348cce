import { isolate } from 'rental-lease-management/rules/format';
import { Text } from './Text';

/** What someone typed. Each line keeps its own direction, whatever the app's language. */
export function Prose({ text, ...props }) {
  return <Text {...props}>{isolate(text)}</Text>;
}
