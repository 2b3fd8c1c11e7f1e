import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { MAX_NAME_LENGTH } from '@/state/meal-drafts/mealForm';
import { countCharacters } from '@/utils/text';

const MIN_DISPLAYED_COUNT = 80;

/** Appears only as `name` nears its length limit. */
export function NameCounter({ name }: { name: string }) {
  if (countCharacters(name) < MIN_DISPLAYED_COUNT) return null;

  return <CharacterCounter text={name} maxCharacters={MAX_NAME_LENGTH} />;
}
