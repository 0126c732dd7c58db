import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Text } from '@/ui';

function PolicyLink({ policyId, children }: PropsWithChildren<{ policyId: string }>) {
  return (
    <Text
      role="link"
      variant="captionStrong"
      color="primaryText"
      onPress={() => router.navigate(`/policies/${policyId}`)}
    >
      {children}
    </Text>
  );
}

export function PolicyFooter() {
  return (
    <Text variant="caption" color="textMuted" align="center" style={styles.footer}>
      <Trans
        i18nKey="auth.acceptPolicies"
        components={{
          terms: <PolicyLink policyId="terms" />,
          privacy: <PolicyLink policyId="privacy" />,
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
