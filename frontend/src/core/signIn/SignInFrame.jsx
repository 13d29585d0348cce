import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.json';
import { Card, Icon, IconButton, Row, Stack, Text, Touchable } from '../../components';
import { SyncBanner } from '../../components/SyncBanner';
import { t } from '../../locales';
import { toggleLanguage } from '../../services/api/sessions';
import { useTheme } from '../../styles';
import { useStyles } from './signIn.styles';
import { Path, Svg } from './svg';

function Mark() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={useStyles().mark}>
      <Svg width={56} height={56} viewBox="0 0 64 64">
        <Path
          d={mark.house + mark.check}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function LanguageButton() {
  return (
    <Touchable onPress={toggleLanguage} style={useStyles().language}>
      <Icon name="translate" color="onPrimary" />
      <Text variant="label" color="onPrimary">
        {t('signIn.otherLanguage')}
      </Text>
    </Touchable>
  );
}

/** The app's mark over one card. `below` follows the card. */
export function SignInFrame({ title, text, onBack, below, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.green, { height: top }]} />
      <SyncBanner />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
      >
        <View style={[styles.green, styles.hero]}>
          <Row style={[styles.topRow, !onBack && styles.atEnd]}>
            {onBack ? (
              <IconButton
                icon="arrow-left"
                color="onPrimary"
                label={t('common.back')}
                onPress={onBack}
              />
            ) : (
              <LanguageButton />
            )}
          </Row>
          <Mark />
          <Text variant="figure" color="onPrimary" align="center">
            {t('common.appName')}
          </Text>
          <Text color="onPrimary" align="center">
            {t('signIn.tagline')}
          </Text>
        </View>
        <Stack gap={20} style={styles.column}>
          <Card style={styles.card}>
            <Stack gap={2}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="secondary">{text}</Text>
            </Stack>
            {children}
          </Card>
          {below}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
