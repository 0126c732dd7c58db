import { AppearanceButton } from '@/features/appearance/components/AppearanceButton';
import { BioScreen } from '@/features/bio/screens/BioScreen';
import { LinkGroups } from '@/features/links/components/LinkGroups';

export default function BioAndLinksRoute() {
  return (
    <BioScreen actions={<AppearanceButton />}>
      <LinkGroups />
    </BioScreen>
  );
}
