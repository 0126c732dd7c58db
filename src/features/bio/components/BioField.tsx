import { useTranslation } from 'react-i18next';
import type { Profile } from '@/api';
import { TextField } from '@/ui';
import { measureBio } from '../editor/measureBio';
import { dispatchToBioEditor, useBioEditorState } from '../editor/store';

// Enough for a full bio on a small phone; a far longer paste scrolls inside the field.
const MAX_FIELD_HEIGHT = 360;

export function BioField({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { text } = useBioEditorState(profile);
  return (
    <TextField
      label={t('bio.label')}
      isLabelHidden
      multiline
      maxHeight={MAX_FIELD_HEIGHT}
      placeholder={t(`bio.placeholders.${profile.type}`)}
      value={text}
      onChangeText={(newText) => dispatchToBioEditor(profile, { type: 'textTyped', text: newText })}
      isInvalid={measureBio(text).violation !== null}
    />
  );
}
