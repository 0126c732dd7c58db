import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { sizes } from '@/theme';
import { showToast, Text, Touchable } from '@/ui';

const DB_IP_URL = 'https://db-ip.com';

/** The license of the DB-IP database requires this link wherever its results appear. */
export function GeolocationCredit() {
  const { t } = useTranslation();

  function openWebsite() {
    return Linking.openURL(DB_IP_URL).catch(() =>
      showToast(t('analytics.geolocationCreditFailed'), 'error'),
    );
  }

  return (
    <Touchable role="link" onPress={openWebsite} style={styles.link}>
      <Text variant="caption" color="primaryText" align="center" style={styles.label}>
        {t('analytics.geolocationCredit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, alignSelf: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
