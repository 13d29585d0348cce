import { useContext, useEffect, useRef } from 'react';
import { t } from '../../locales';
import { InvalidFields } from '../FieldScroller';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout';
import { Locked, useLocked } from '../Locked';
import { Text } from '../Text';

/** A label above a control, with its error, or else its hint, below. */
export function Field({ label, optional, hint, error, locked, children }) {
  const inLockedForm = useLocked();
  const view = useRef(null);
  const invalidFields = useContext(InvalidFields);
  const isInvalid = Boolean(error);
  useEffect(() => {
    if (!isInvalid || !invalidFields) return;
    const field = view.current;
    invalidFields.add(field);
    return () => void invalidFields.delete(field);
  }, [isInvalid, invalidFields]);
  return (
    <Stack ref={view} collapsable={false} gap={6}>
      {label ? (
        <Row gap={6}>
          <Text variant="label" style={{ flexShrink: 1 }}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" color="muted">
              ({t('common.optional')})
            </Text>
          )}
        </Row>
      ) : null}
      <Locked value={Boolean(locked) || inLockedForm}>{children}</Locked>
      {error ? (
        <Row accessible role="alert" gap={4} align="flex-start">
          <Icon name="alert-circle-outline" size={16} color="error" style={{ marginTop: 2 }} />
          <Text variant="caption" color="error" style={{ flex: 1 }}>
            {error}
          </Text>
        </Row>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
