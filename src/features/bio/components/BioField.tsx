import { useTranslation } from 'react-i18next';
import { textRules, type Profile } from '@/api';
import { measureText } from '@/lib/text';
import { TextField } from '@/ui';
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
      isInvalid={measureText(text, textRules.bio).violation !== null}
    />
  );
}
