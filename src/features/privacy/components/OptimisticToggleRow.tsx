import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/lib/useIsOnline';
import { playLightHaptic, showToast, ToggleRow, type IconComponent } from '@/ui';

interface OptimisticToggleRowProps {
  title: string;
  icon: IconComponent;
  savedValue: boolean;
  /** Resolves once `savedValue` holds the new value. */
  saveValue: (isOn: boolean) => Promise<unknown>;
  describeValue?: (isOn: boolean) => string;
}

/** Shows the new value while it is being saved, and returns to `savedValue` if the save fails. */
export function OptimisticToggleRow(props: OptimisticToggleRowProps) {
  const { title, icon, savedValue, saveValue, describeValue } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const save = useMutation({
    mutationFn: saveValue,
    onMutate: () => playLightHaptic(),
    // A request without a response may have been applied, so the toast claims no outcome.
    onError: () => showToast(t('privacy.switchFailed', { title }), 'error'),
  });
  const isOn = save.isPending ? save.variables : savedValue;
  return (
    <ToggleRow
      title={title}
      icon={icon}
      subtitle={describeValue?.(isOn)}
      isOn={isOn}
      onChange={save.mutate}
      isDisabled={!isOnline}
    />
  );
}
