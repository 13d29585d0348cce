import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { currentDirection, t } from '../locales';
import { noteArrival, useJustArrived } from '../navigation/arrival';
import { COLUMN_WIDTH, createStyles } from '../styles';
import { Button, CommitButton, IconButton, SubmitButton } from './Button';
import { Direction } from './Direction';
import { FieldScroller } from './FieldScroller';
import { Row } from './layout';
import { Text } from './Text';

/** Closes the sheet, unless the tap that opened it came twice. */
function Backdrop({ onPress }) {
  const held = useJustArrived();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => held || onPress()}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A panel from the bottom edge. A `tall` one doesn't scroll, and so can hold a list. */
export function Sheet({ visible, title, onClose, onDismiss, footer, tall, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // A notice or a link can open another screen, which this one's sheet must not lie over.
  const isOpen = useIsFocused() && Boolean(visible);
  // Its going uncovers the screen's buttons. The hold runs from the tap, not from the fade's end.
  useLayoutEffect(() => (isOpen ? noteArrival : undefined), [isOpen]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Direction direction={currentDirection()} style={[styles.scrim, { paddingTop: top + 32 }]}>
        <Backdrop onPress={onClose} />
        <KeyboardAvoidingView behavior="padding" style={[styles.panel, tall && styles.fill]}>
          <Row style={styles.top}>
            <Text role="heading" variant="title" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <FieldScroller
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </FieldScroller>
          )}
          {footer ? <View style={styles.content}>{footer}</View> : null}
          <View style={{ height: bottom }} />
        </KeyboardAvoidingView>
      </Direction>
    </Modal>
  );
}

/** Asks before an action. Its button needs the server, unless the action is `local`. */
export function ConfirmDialog(props) {
  const { text, confirmTitle, onConfirm, danger, busy, local, children, ...rest } = props;
  const { cancelTitle = t('common.goBack'), ...sheet } = rest;
  const Confirm = local ? CommitButton : SubmitButton;
  const buttons = (
    <Row gap={12} align="stretch">
      <Confirm
        grow
        title={confirmTitle}
        variant={danger ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button grow variant="outline" title={cancelTitle} onPress={sheet.onClose} />
    </Row>
  );
  return (
    <Sheet {...sheet} footer={buttons}>
      {text ? <Text color="secondary">{text}</Text> : null}
      {children}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopStartRadius: 20,
    borderTopEndRadius: 20,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  top: { paddingStart: 16, paddingEnd: 6, paddingTop: 10, paddingBottom: 4 },
  content: { paddingHorizontal: 16, paddingTop: 2, paddingBottom: 16, gap: 12 },
}));
