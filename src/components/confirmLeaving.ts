import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { i18n } from '@/i18n';
import { requestConfirmation } from '@/ui';

export function confirmLeaving(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.leaveTitle'),
    message: i18n.t('common.leaveMessage'),
    confirmLabel: i18n.t('common.leaveConfirm'),
    cancelLabel: i18n.t('common.leaveCancel'),
  });
}

/**
 * While `hasChanges`, leaving by button, swipe or Android back asks first. While `isSaving`, the
 * screen stays until the outcome is known.
 */
export function useLeaveConfirmation(hasChanges: boolean, isSaving = false): void {
  const navigation = useNavigation();
  usePreventRemove(hasChanges || isSaving, async ({ data }) => {
    if (!isSaving && (await confirmLeaving())) navigation.dispatch(data.action);
  });
}
