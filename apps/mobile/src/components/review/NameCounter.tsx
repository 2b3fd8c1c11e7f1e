import { AppText } from '@/components/ui/AppText';
import { MAX_NAME_LENGTH } from '@/state/meal-drafts/mealForm';
import { countCharacters } from '@/utils/text';

const MIN_DISPLAYED_COUNT = 80;

/** Appears only as `name` nears its length limit. */
export function NameCounter({ name }: { name: string }) {
  const characterCount = countCharacters(name);

  if (characterCount < MIN_DISPLAYED_COUNT) return null;

  return (
    <AppText
      variant="caption"
      color={characterCount > MAX_NAME_LENGTH ? 'error' : undefined}
      tabular
    >
      {characterCount}/{MAX_NAME_LENGTH}
    </AppText>
  );
}
