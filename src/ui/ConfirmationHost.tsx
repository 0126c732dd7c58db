import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { settleConfirmation, useConfirmationStore } from './confirmation';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmationHost() {
  const { t } = useTranslation();
  const { confirmation, resolve } = useConfirmationStore();
  if (!confirmation) return null;
  const cancel = () => settleConfirmation(false);
  return (
    <Sheet
      isOpen={resolve !== null}
      title={confirmation.title}
      onClose={cancel}
      footer={
        <>
          <Button
            variant="destructive"
            label={confirmation.confirmLabel}
            onPress={() => settleConfirmation(true)}
          />
          <Button
            variant="tonal"
            label={confirmation.cancelLabel ?? t('common.cancel')}
            onPress={cancel}
          />
        </>
      }
    >
      <Text color="textMuted">{confirmation.message}</Text>
    </Sheet>
  );
}
