import { useNavigation, useRoute, useNavigationState } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../locales';
import { useJustArrived } from '../navigation/arrival';
import { useOnline } from '../services/api/connection';
import { useCounts } from '../services/api/home';
import { createStyles } from '../styles';
import { IconButton } from './Button';
import { Text } from './Text';

function Bell() {
  const navigation = useNavigation();
  const { unread } = useCounts();
  return (
    <IconButton
      icon="bell-outline"
      color="onPrimary"
      count={unread}
      label={unread ? t('common.unreadNotifications', { unread }) : t('common.notifications')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

/** It lies where the bell was, and follows the rules of a `SubmitButton`. */
function SubmitAction({ disabled, ...props }) {
  const online = useOnline();
  return <IconButton {...props} held={useJustArrived()} disabled={disabled || !online} />;
}

function Action({ submits, ...props }) {
  const Control = submits ? SubmitAction : IconButton;
  return <Control color="onPrimary" {...props} />;
}

/**
 * Tabs get the bell and pushed screens get Back. `actions` are `{icon, label, onPress}`, with
 * `submits` for one that writes to the server.
 */
export function Header({ title, actions = [] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isTab = useNavigationState((state) => state.type === 'tab');
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  const buttons = actions
    .filter(Boolean)
    .map((action) => <Action key={action.label} {...action} />);
  // Both sides are as wide as the wider, which keeps the title centred.
  const side = [styles.side, { width: 44 * (isTab ? 1 : Math.max(buttons.length, 1)) }];
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.bar}>
        <View style={side}>
          {isTab && buttons}
          {!isTab && !isFirst && (
            <IconButton
              icon="arrow-left"
              color="onPrimary"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
        </View>
        <Text
          role="heading"
          variant="title"
          color="onPrimary"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[side, styles.end]}>{isTab ? <Bell /> : buttons}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: 56, paddingHorizontal: 8, flexDirection: 'row', alignItems: 'center' },
  side: { flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  title: { flex: 1 },
}));
