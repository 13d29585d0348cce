import { Badge, Row, Text } from '../../components';
import { usePaymentStyles } from './payments.styles';

/** The title of a group of rows inside a virtualised list. */
export function ListHeading({ title, count, tone }) {
  return (
    <Row style={usePaymentStyles().listHeading}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {count ? <Badge label={count} tone={tone} /> : null}
    </Row>
  );
}
