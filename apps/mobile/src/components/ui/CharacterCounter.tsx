import { countCharacters } from '@/utils/text';

import { AppText } from './AppText';

export function CharacterCounter({ text, maxCharacters }: { text: string; maxCharacters: number }) {
  const characterCount = countCharacters(text);

  return (
    <AppText
      variant="caption"
      color={characterCount > maxCharacters ? 'error' : 'textTertiary'}
      tabular
    >
      {characterCount}/{maxCharacters}
    </AppText>
  );
}
