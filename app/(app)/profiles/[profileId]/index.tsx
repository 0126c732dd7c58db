import { AnalyticsRow } from '@/features/analytics/components/AnalyticsRow';
import { AppearanceRow } from '@/features/appearance/components/AppearanceRow';
import { BioRow } from '@/features/bio/components/BioRow';
import { IdentityRow } from '@/features/identity/components/IdentityRow';
import { ItemsRow } from '@/features/items/components/ItemsRow';
import { PagesRow } from '@/features/pages/components/PagesRow';
import { PrivacyRow } from '@/features/privacy/components/PrivacyRow';
import { DashboardScreen } from '@/features/profiles/screens/DashboardScreen';
import { PreviewButton } from '@/features/sharing/components/PreviewButton';
import { ShareButton } from '@/features/sharing/components/ShareButton';

const rowGroups = [
  [BioRow, IdentityRow, ItemsRow, PagesRow],
  [AnalyticsRow, AppearanceRow, PrivacyRow],
];

export default function DashboardRoute() {
  return (
    <DashboardScreen rowGroups={rowGroups} HeaderAction={PreviewButton} HeroAction={ShareButton} />
  );
}
