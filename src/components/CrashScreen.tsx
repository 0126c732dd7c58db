import type { ErrorBoundaryProps } from 'expo-router';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { useEffect } from 'react';
import { View } from 'react-native';
import { i18n } from '@/i18n';
import { reportError } from '@/services/errorReporter';
import { createStylesHook } from '@/theme';
import { StateView } from '@/ui';

/** The root error boundary. It renders outside the providers, so it needs none of them. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  useEffect(() => reportError(error), [error]);
  return (
    <View style={styles.screen}>
      <StateView
        icon={WrenchIcon}
        title={i18n.t('common.crashTitle')}
        message={i18n.t('common.crashMessage')}
        action={{ label: i18n.t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
