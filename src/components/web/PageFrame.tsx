import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { createStylesHook } from '../../context/ThemeContext';
import type { IconName } from '../../types/icon';
import type { PageFailure, PageState } from '../../types/web';
import { Icon, ProgressBar, StateView, Text } from '../common';

type PageFrameProps = {
  page: PageState;
  onRetry: () => void;
  children: ReactNode;
};

const FAILURE_ICONS: Record<PageFailure, IconName> = {
  offline: 'cloud-offline',
  unreachable: 'unlink',
  timeout: 'hourglass',
  insecure: 'shield-half',
  crashed: 'alert-circle',
};

/** Adds the progress, the http warning and the error page. `children` stays mounted to keep its history. */
export function PageFrame({
  page: { url, progress, failure },
  onRetry,
  children,
}: PageFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {url.startsWith('http:') && !failure && (
        <View style={styles.warning}>
          <Icon name="lock-open" size={14} color="onWarningSurface" />
          <Text
            variant="caption"
            weight="medium"
            color="onWarningSurface"
            style={styles.warningText}
          >
            {t('web.notSecure')}
          </Text>
        </View>
      )}
      <View aria-hidden={failure !== undefined} style={styles.surface}>
        {children}
      </View>
      {failure && (
        <View style={[StyleSheet.absoluteFill, styles.errorPage]}>
          <StateView
            icon={FAILURE_ICONS[failure]}
            accent={TOOLS.web.accent}
            title={t(`web.failures.${failure}.title`)}
            message={t(`web.failures.${failure}.message`)}
            action={{
              icon: 'refresh',
              label: t('common.retry'),
              onPress: onRetry,
            }}
          />
        </View>
      )}
      {progress < 1 && (
        <View style={styles.progress}>
          <ProgressBar
            progress={progress}
            accent={TOOLS.web.accent}
            label={t('common.loading')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.warningSurface,
  },
  warningText: { flexShrink: 1 },
  surface: { flex: 1 },
  errorPage: { backgroundColor: colors.background },
  progress: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: 3,
    overflow: 'hidden',
  },
}));
