import { BioRow } from '@/features/bio/components/BioRow';
import { IdentityRow } from '@/features/identity/components/IdentityRow';
import { DashboardScreen } from '@/features/profiles/screens/DashboardScreen';

const rowGroups = [[BioRow, IdentityRow]];

export default function DashboardRoute() {
  return <DashboardScreen rowGroups={rowGroups} />;
}
