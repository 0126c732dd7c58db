import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAppearanceOptionsOptions, type Profile } from '@/api';
import { ProfilePreview } from '@/components/ProfilePreview';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { radii } from '@/theme';
import { SegmentedControl, SkeletonBlock, Text } from '@/ui';
import { normalizeBio } from '../editor/measureBio';
import { hasUnsavedText } from '../editor/reducer';
import { useBioEditorState } from '../editor/store';
import { ChatCardPreview } from './ChatCardPreview';

function PagePreview({ profile }: { profile: Profile }) {
  const query = useQuery(getAppearanceOptionsOptions());
  return query.data ? (
    <ProfilePreview profile={profile} options={query.data} />
  ) : (
    <QueryPlaceholder query={query} skeleton={<SkeletonBlock height={260} radius={radii.card} />} />
  );
}

export function BioPreview({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<'page' | 'chat'>('page');
  const state = useBioEditorState(profile);
  const previewProfile = { ...profile, bio: normalizeBio(state.text) };
  return (
    <>
      <SegmentedControl
        label={t('bio.previewSheet.modeLabel')}
        options={[
          { value: 'page', label: t('bio.previewSheet.page') },
          { value: 'chat', label: t('bio.previewSheet.chat') },
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === 'page' ? (
        <PagePreview profile={previewProfile} />
      ) : (
        <ChatCardPreview profile={previewProfile} />
      )}
      {(mode === 'chat' || hasUnsavedText(state)) && (
        <Text variant="caption" color="textMuted" align="center">
          {t(mode === 'chat' ? 'bio.previewSheet.chatNote' : 'bio.previewSheet.unsavedNote')}
        </Text>
      )}
    </>
  );
}
