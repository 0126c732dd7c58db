import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/lib/useIsOnline';
import { Button, Text, type ButtonProps } from '@/ui';

interface AddEntryButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'variant'> {
  listName: 'items' | 'links' | 'pages';
  entryCount: number;
  limit: number;
}

/** Disabled offline and at `limit`, which it then names. */
export function AddEntryButton({
  listName,
  entryCount,
  limit,
  ...buttonProps
}: AddEntryButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAtLimit = entryCount >= limit;
  return (
    <>
      {isAtLimit && (
        <Text variant="caption" color="textMuted" align="center">
          {t(`lists.limitReached.${listName}`, { limit })}
        </Text>
      )}
      <Button
        icon={PlusIcon}
        isCompact={isAtLimit}
        isDisabled={!isOnline || isAtLimit}
        {...buttonProps}
      />
    </>
  );
}
