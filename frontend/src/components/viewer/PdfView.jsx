import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Icon, Spinner, Text, Touchable } from '..';
import { t } from '../../locales';
import { useTheme } from '../../styles';
import { PageJump } from './PageJump';
import { PdfPages, ZOOMS_BY_BUTTON } from './PdfPages';
import { Toolbar } from './Toolbar';
import { useViewerStyles } from './viewer.styles';

export function PdfView({ uri, label, onError }) {
  const styles = useViewerStyles();
  const { colors } = useTheme();
  const viewer = useRef(null);
  const [pages, setPages] = useState(0);
  const [page, setPage] = useState(1);
  const [jumping, setJumping] = useState(false);

  function jump(number) {
    setJumping(false);
    viewer.current.goTo(number);
  }

  return (
    <>
      <View style={styles.fill}>
        <PdfPages
          ref={viewer}
          uri={uri}
          label={label}
          onLoad={setPages}
          onPage={setPage}
          onError={onError}
        />
        {pages === 0 && (
          <View style={styles.opening}>
            <Spinner aria-label={t('common.loading')} size="large" color={colors.accent} />
          </View>
        )}
      </View>
      <Toolbar onZoomBy={ZOOMS_BY_BUTTON && ((factor) => viewer.current.zoomBy(factor))}>
        <View style={styles.fill} />
        {pages > 0 && (
          <Touchable
            accessibilityHint={t('files.goToPage')}
            disabled={pages === 1}
            onPress={() => setJumping(true)}
            style={styles.position}
          >
            <Text variant="label" color={pages > 1 ? 'accent' : 'secondary'}>
              {t('files.pageOf', { page, pages })}
            </Text>
            {pages > 1 && <Icon name="chevron-down" color="accent" />}
          </Touchable>
        )}
      </Toolbar>
      {jumping && <PageJump pages={pages} onJump={jump} onClose={() => setJumping(false)} />}
    </>
  );
}
