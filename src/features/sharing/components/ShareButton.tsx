import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/api';
import { ShareSheet } from '@/components/ShareSheet';
import { Button } from '@/ui';

export function ShareButton({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="onHero"
        isCompact
        icon={ExportIcon}
        label={t('sharing.share')}
        onPress={() => setIsOpen(true)}
      />
      <ShareSheet profile={profile} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
