import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/api';
import { ShareSheet } from '@/components/ShareSheet';
import { Button, IconButton } from '@/ui';

export function ShareButton({ profile, isIconOnly }: { profile: Profile; isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = {
    icon: ExportIcon,
    label: t('sharing.share'),
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} variant="onHero" isCompact />
      )}
      <ShareSheet profile={profile} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
