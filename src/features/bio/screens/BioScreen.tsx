import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useProfileQuery } from '@/api/profileCache';
import { DataScreen } from '@/components/DataScreen';
import { QueryGate } from '@/components/QueryGate';
import { radii, spacing } from '@/theme';
import { Card, SkeletonBlock, SkeletonRows } from '@/ui';
import { BioCardHeader } from '../components/BioCardHeader';
import { BioConflictSheet } from '../components/BioConflictSheet';
import { BioControls } from '../components/BioControls';
import { BioField } from '../components/BioField';

const skeleton = (
  <>
    <Card>
      <SkeletonBlock width="20%" />
      <SkeletonBlock height={120} radius={radii.field} />
      <SkeletonBlock width="50%" />
    </Card>
    <SkeletonRows />
  </>
);

/** `children` follow the editor. Only the editor's components subscribe to the typed text. */
export function BioScreen({ actions, children }: PropsWithChildren<{ actions?: ReactNode }>) {
  const { t } = useTranslation();
  const query = useProfileQuery();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const title = t('bio.screenTitle');
  return (
    <QueryGate query={query} title={title} skeleton={skeleton}>
      {(profile) => (
        <DataScreen
          title={title}
          actions={actions}
          cachedAt={query.dataUpdatedAt}
          caretClearance={spacing.xxl}
          // Docked, the counter and Save are in view wherever the caret is, on any screen size.
          footer={isKeyboardVisible && <BioControls profile={profile} />}
        >
          <Card>
            <BioCardHeader profile={profile} />
            <BioField profile={profile} />
            {!isKeyboardVisible && <BioControls profile={profile} />}
          </Card>
          <BioConflictSheet profile={profile} />
          {children}
        </DataScreen>
      )}
    </QueryGate>
  );
}
