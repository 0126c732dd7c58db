import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a single choice. */
export function ChoiceRow({ isSelected, onSelect, ...rowProps }: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      subtitleLineCount={3}
      onPress={onSelect}
      trailing={
        <Icon
          source={isSelected ? CheckCircleIcon : CircleIcon}
          size={24}
          color={isSelected ? 'primaryText' : 'placeholder'}
          isFilled={isSelected}
        />
      }
    />
  );
}
