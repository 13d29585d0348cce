import { Badge } from './Badge';
import { Row } from './layout';
import { Text } from './Text';

const spaced = { marginTop: 8 };

/** The title of a group of rows inside a virtualised list. */
export function ListHeading({ title, count, tone }) {
  return (
    <Row style={spaced}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {count ? <Badge label={count} tone={tone} /> : null}
    </Row>
  );
}
