import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/lib/useIsOnline';
import { Button, Notice, type ButtonProps } from '@/ui';

interface AddEntryButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'variant'> {
  entryCount: number;
  limit: number;
}

/** Disabled offline and at `limit`, which it then names. */
export function AddEntryButton({ entryCount, limit, ...buttonProps }: AddEntryButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAtLimit = entryCount >= limit;
  return (
    <>
      {isAtLimit && <Notice message={t('errors.limit_reached', { limit })} />}
      <Button icon={PlusIcon} isDisabled={!isOnline || isAtLimit} {...buttonProps} />
    </>
  );
}
