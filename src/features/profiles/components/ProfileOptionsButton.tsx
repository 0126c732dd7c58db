import { router, useNavigation } from 'expo-router';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, type Profile } from '@/api';
import { getProfileName, removeUrlScheme } from '@/lib/profiles';
import { useIsOnline } from '@/lib/useIsOnline';
import { IconButton, ListGroup, ListRow, requestConfirmation, Sheet, showToast } from '@/ui';
import { useDeleteProfile } from '../api/mutations';

export function ProfileOptionsButton({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const navigation = useNavigation();
  const name = getProfileName(profile);
  const deletion = useDeleteProfile(profile.id, () => {
    // The user may have opened another screen during the request.
    if (navigation.isFocused()) router.dismissTo('/');
  });

  async function confirmAndDelete() {
    setIsOpen(false);
    const isConfirmed = await requestConfirmation({
      title: t('profiles.dashboard.deleteTitle'),
      message: t('profiles.dashboard.deleteMessage', {
        name,
        address: removeUrlScheme(profile.publicUrl),
      }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync();
      showToast(t('profiles.dashboard.deletedToast'));
    } catch (error) {
      showToast(describeError(error), 'error');
    }
  }

  return (
    <>
      <IconButton
        icon={DotsThreeIcon}
        label={t('profiles.dashboard.more')}
        onPress={() => setIsOpen(true)}
        isBusy={deletion.isPending}
      />
      <Sheet isOpen={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <ListGroup>
          <ListRow
            icon={TrashIcon}
            title={t('profiles.dashboard.deleteProfile')}
            subtitle={isOnline ? t('profiles.dashboard.deleteHint') : t('common.offline')}
            subtitleLineCount={2}
            onPress={confirmAndDelete}
            isDestructive
            isDisabled={!isOnline}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
