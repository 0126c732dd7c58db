import { BioScreen } from '@/features/bio/screens/BioScreen';

export default function BioAndLinksRoute() {
  return <BioScreen />;
}
