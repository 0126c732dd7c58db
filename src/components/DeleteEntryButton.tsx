import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api';
import { useIsOnline } from '@/lib/useIsOnline';
import { IconButton, requestConfirmation, showToast } from '@/ui';

interface DeleteEntryButtonProps {
  label: string;
  /** The entry's title, for the question. */
  name: string;
  /** What deleting the entry does. */
  message: string;
  onDelete: () => Promise<unknown>;
  /** Typically sets the state behind `shouldClose` of `FormScreen`. */
  onDeleted: () => void;
}

/** For the `actions` of a form's header. */
export function DeleteEntryButton(props: DeleteEntryButtonProps) {
  const { label, name, message, onDelete, onDeleted } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isBusy, setIsBusy] = useState(false);

  async function confirmAndDelete() {
    const title = t('lists.deleteTitle', { name });
    if (!(await requestConfirmation({ title, message, confirmLabel: t('common.delete') }))) return;
    setIsBusy(true);
    try {
      await onDelete();
      showToast(t('lists.deleted'));
      onDeleted();
    } catch (error) {
      showToast(describeError(error), 'error');
      setIsBusy(false);
    }
  }

  return (
    <IconButton
      color="error"
      icon={TrashIcon}
      label={label}
      onPress={confirmAndDelete}
      isBusy={isBusy}
      isDisabled={!isOnline}
    />
  );
}
