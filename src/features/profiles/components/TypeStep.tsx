import { BriefcaseIcon } from 'phosphor-react-native/src/icons/Briefcase';
import { PaintBrushIcon } from 'phosphor-react-native/src/icons/PaintBrush';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';
import type { ProfileType } from '@/api';
import { ChoiceRow, ListGroup } from '@/ui';

const typeOptions = [
  { type: 'individual', icon: UserIcon },
  { type: 'creator', icon: PaintBrushIcon },
  { type: 'freelancer', icon: BriefcaseIcon },
  { type: 'business', icon: StorefrontIcon },
] as const;

interface TypeStepProps {
  selectedType: ProfileType | undefined;
  onSelect: (type: ProfileType) => void;
}

export function TypeStep({ selectedType, onSelect }: TypeStepProps) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {typeOptions.map(({ type, icon }) => (
        <ChoiceRow
          key={type}
          icon={icon}
          title={t(`profiles.types.${type}.title`)}
          subtitle={t(`profiles.types.${type}.description`)}
          isSelected={type === selectedType}
          onSelect={() => onSelect(type)}
        />
      ))}
    </ListGroup>
  );
}
