import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listPoliciesOptions } from '@/api';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { getServices } from '@/services';
import { spacing, useColors } from '@/theme';
import { Screen, SkeletonBlock } from '@/ui';
import { navigateBackFromPolicies } from '../policies';
import { buildPolicyDocument } from '../policyDocument';

const SKELETON_LINE_WIDTHS = ['100%', '92%', '60%', '40%', '100%', '96%', '88%', '70%'] as const;

function DocumentSkeleton() {
  return (
    <View style={styles.skeleton}>
      {SKELETON_LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock key={index} width={width} />
      ))}
    </View>
  );
}

export function PolicyScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { policyId } = useLocalSearchParams<{ policyId: string }>();
  const query = useQuery(listPoliciesOptions());
  const { HtmlView } = getServices();
  if (!query.data) {
    return (
      <Screen title={t('account.policies.documentTitle')} onBack={navigateBackFromPolicies}>
        <QueryPlaceholder query={query} skeleton={<DocumentSkeleton />} />
      </Screen>
    );
  }

  const policy = query.data.find(({ id }) => id === policyId);
  if (!policy) return <Redirect href="/policies" />;
  return (
    <Screen
      title={policy.title}
      onBack={navigateBackFromPolicies}
      banner={<OfflineBanner cachedAt={query.dataUpdatedAt} />}
      isScrollable={false}
    >
      <View style={[styles.document, { marginBottom: -insets.bottom }]}>
        <HtmlView label={policy.title} html={buildPolicyDocument(policy, colors, insets.bottom)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  // The negative margins cancel the padding of `Screen`; the document has its own.
  document: { flex: 1, marginHorizontal: -spacing.lg },
});
