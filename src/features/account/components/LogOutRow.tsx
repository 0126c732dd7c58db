import { useActionSheet } from '@expo/react-native-action-sheet';
import { useMutation } from '@tanstack/react-query';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { findNodeHandle, Platform, View } from 'react-native';
import { describeError } from '@/api';
import { useIsOnline } from '@/lib/useIsOnline';
import { Icon, ListRow, showToast } from '@/ui';
import { confirmLosingBioDrafts, logOutOfAllApps, logOutOfThisApp } from '../api/logOut';
import { useActionSheetTheme } from '../hooks/useActionSheetTheme';

const THIS_APP_INDEX = 0;
const ALL_APPS_INDEX = 1;
const CANCEL_INDEX = 2;

export function LogOutRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showActionSheetWithOptions } = useActionSheet();
  const sheetTheme = useActionSheetTheme();
  const anchorRef = useRef<View>(null);
  const isSheetOpen = useRef(false);
  const allAppsLogOut = useMutation({
    mutationFn: logOutOfAllApps,
    onSuccess: () => showToast(t('account.logOutSheet.loggedOut')),
    onError: (error) =>
      showToast(t('account.logOutSheet.failed', { reason: describeError(error) }), 'error'),
  });

  async function handleSelection(index: number | undefined) {
    isSheetOpen.current = false;
    if (index === THIS_APP_INDEX && (await confirmLosingBioDrafts())) logOutOfThisApp();
    if (index === ALL_APPS_INDEX && (await confirmLosingBioDrafts())) allAppsLogOut.mutate();
  }

  function openSheet() {
    if (isSheetOpen.current) return;
    isSheetOpen.current = true;
    // An iPad shows the sheet as a popover that points at this view.
    const anchor = Platform.OS === 'ios' ? findNodeHandle(anchorRef.current) : null;
    showActionSheetWithOptions(
      {
        ...sheetTheme,
        anchor: anchor ?? undefined,
        title: t('account.logOut'),
        message: t(isOnline ? 'account.logOutSheet.message' : 'account.logOutSheet.offlineMessage'),
        options: [
          t('account.logOutSheet.thisApp'),
          t('account.logOutSheet.allApps'),
          t('common.cancel'),
        ],
        icons: [
          <Icon key="thisApp" source={DeviceMobileIcon} size={24} color="primaryText" />,
          <Icon key="allApps" source={DevicesIcon} size={24} color="error" />,
          <Icon key="cancel" source={XIcon} size={24} color="textMuted" />,
        ],
        destructiveButtonIndex: ALL_APPS_INDEX,
        cancelButtonIndex: CANCEL_INDEX,
        disabledButtonIndices: isOnline ? [] : [ALL_APPS_INDEX],
      },
      handleSelection,
    );
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      <ListRow
        icon={SignOutIcon}
        title={t('account.logOut')}
        subtitle={allAppsLogOut.isPending ? t('account.logOutSheet.loggingOut') : undefined}
        trailing={null}
        onPress={openSheet}
        isDisabled={allAppsLogOut.isPending}
      />
    </View>
  );
}
