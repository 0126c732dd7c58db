import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listPoliciesOptions } from '@/api';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { getServices } from '@/services';
import { createStylesHook, radii, spacing, useColors } from '@/theme';
import { Card, Screen, SkeletonBlock } from '@/ui';
import { Footnote } from '../components/Footnote';
import { buildPolicyDocument, describePolicyVersion, navigateBackFromPolicies } from '../policies';

const SKELETON_LINE_WIDTHS = ['100%', '92%', '60%', '40%', '100%', '96%', '88%', '70%'] as const;

function DocumentSkeleton() {
  return (
    <Card>
      {SKELETON_LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock key={index} width={width} />
      ))}
    </Card>
  );
}

export function PolicyScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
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
      <Footnote>{describePolicyVersion(policy)}</Footnote>
      <View style={styles.document}>
        <HtmlView label={policy.title} html={buildPolicyDocument(policy.bodyHtml, colors)} />
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  document: {
    flex: 1,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.cardTop,
  },
}));
