import { router } from 'expo-router';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteProfile, describeError, ignoreNotFound, type Profile } from '@/api';
import { getProfileName, removeUrlScheme } from '@/lib/profiles';
import { useIsOnline } from '@/lib/useIsOnline';
import { IconButton, ListGroup, ListRow, requestConfirmation, Sheet, showToast } from '@/ui';
import { removeProfileFromDevice } from '../api/mutations';

export function ProfileOptionsButton({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const name = getProfileName(profile);

  async function confirmAndDelete() {
    setIsOpen(false);
    const isConfirmed = await requestConfirmation({
      title: t('profiles.dashboard.deleteTitle', { name }),
      message: t('profiles.dashboard.deleteMessage', {
        address: removeUrlScheme(profile.publicUrl),
      }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    try {
      await deleteProfile({ path: { id: profile.id } }).catch(ignoreNotFound);
    } catch (error) {
      return showToast(describeError(error), 'error');
    }
    router.dismissTo('/');
    await removeProfileFromDevice(profile.id);
    showToast(t('profiles.dashboard.deletedToast'));
  }

  return (
    <>
      <IconButton
        icon={DotsThreeIcon}
        label={t('profiles.dashboard.more')}
        onPress={() => setIsOpen(true)}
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
