import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useTranslation } from 'react-i18next';
import { listPoliciesOptions } from '@/api';
import { DataScreen } from '@/components/DataScreen';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ListGroup, ListRow, Screen, SkeletonRows, type IconComponent } from '@/ui';
import { describePolicyUpdate, navigateBackFromPolicies } from '../policies';

const iconsByPolicyId: Record<string, IconComponent> = {
  privacy: ShieldCheckIcon,
  content: StorefrontIcon,
};

export function PolicyListScreen() {
  const { t } = useTranslation();
  const query = useQuery(listPoliciesOptions());
  const headerProps = { title: t('account.policies.title'), onBack: navigateBackFromPolicies };
  if (!query.data) {
    return (
      <Screen {...headerProps}>
        <QueryPlaceholder query={query} skeleton={<SkeletonRows />} />
      </Screen>
    );
  }
  return (
    <DataScreen {...headerProps} cachedAt={query.dataUpdatedAt}>
      <ListGroup>
        {query.data.map((policy) => (
          <ListRow
            key={policy.id}
            icon={iconsByPolicyId[policy.id] ?? FileTextIcon}
            title={policy.title}
            subtitle={describePolicyUpdate(policy)}
            subtitleLineCount={2}
            onPress={() => router.navigate(`/policies/${policy.id}`)}
          />
        ))}
      </ListGroup>
    </DataScreen>
  );
}
