import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, limits, requestAccountDeletion } from '@/api';
import { OfflineBanner } from '@/components/OfflineBanner';
import { formatLongDate } from '@/lib/dates';
import { useIsOnline } from '@/lib/useIsOnline';
import { endSession, useSessionStore } from '@/store/session';
import { Button, Card, ListGroup, ListRow, Notice, Screen, showToast, TextField } from '@/ui';
import { Footnote } from '../components/Footnote';

const CONFIRMATION_WORD = 'DELETE';
// Keeps the button under the field above the keyboard.
const CARET_CLEARANCE = 112;

const consequences = [
  { name: 'profiles', icon: EyeSlashIcon },
  { name: 'sessions', icon: SignOutIcon },
  { name: 'purge', icon: TrashIcon },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const email = useSessionStore((state) => state.session?.email ?? '');
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;
  const purgeDate = formatLongDate(dayjs().add(limits.accountPurgeDays, 'day'));
  const deletion = useMutation({
    mutationFn: () => requestAccountDeletion({ body: { confirmation } }),
    onSuccess: () => {
      void endSession();
      showToast(t('account.deletion.scheduled', { date: purgeDate }));
    },
  });

  return (
    <Screen
      title={t('account.deletion.title')}
      banner={<OfflineBanner />}
      caretClearance={CARET_CLEARANCE}
    >
      <Footnote>{t('account.deletion.introduction', { email })}</Footnote>
      <ListGroup>
        {consequences.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.deletion.${name}Title`, { dayCount: limits.accountPurgeDays })}
            subtitle={t(`account.deletion.${name}Message`)}
            subtitleLineCount={10}
          />
        ))}
      </ListGroup>
      <Notice message={t('account.deletion.undo', { date: purgeDate })} />
      <Card>
        <TextField
          label={t('account.deletion.confirmationLabel', { word: CONFIRMATION_WORD })}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        {deletion.error && <Notice tone="error" message={describeError(deletion.error)} />}
        <Button
          variant="destructive"
          label={t('account.deletion.confirm')}
          // The promise blocks a second tap; a failure is shown from `deletion.error`.
          onPress={() => deletion.mutateAsync().catch(() => {})}
          isBusy={deletion.isPending}
          isDisabled={!isConfirmed || !isOnline}
        />
      </Card>
    </Screen>
  );
}
