import type { Food } from '@/api/generated';

const MAX_SUGGESTION_COUNT = 8;

interface IndexedFood {
  food: Food;
  nameWords: string[];
  aliasWords: string[][];
}

// Every ingredient row searches the same catalog array, so its index is built once.
const indexByCatalog = new WeakMap<Food[], IndexedFood[]>();

/** Returns exact matches, then matches by name, then matches by alias; short names come first. */
export function searchFoods(foods: Food[], text: string): Food[] {
  const queryWords = splitWords(text);
  if (queryWords.length === 0) return [];

  const exactMatches: Food[] = [];
  const nameMatches: Food[] = [];
  const aliasMatches: Food[] = [];
  for (const { food, nameWords, aliasWords } of getSearchIndex(foods)) {
    const matchingNames = [nameWords, ...aliasWords].filter((words) =>
      containsEveryWord(words, queryWords),
    );
    if (matchingNames.some((words) => hasSameWords(words, queryWords))) exactMatches.push(food);
    else if (matchingNames.includes(nameWords)) nameMatches.push(food);
    else if (matchingNames.length > 0) aliasMatches.push(food);
  }
  return [...exactMatches, ...nameMatches, ...aliasMatches].slice(0, MAX_SUGGESTION_COUNT);
}

function getSearchIndex(foods: Food[]): IndexedFood[] {
  const searchIndex = indexByCatalog.get(foods) ?? buildSearchIndex(foods);
  indexByCatalog.set(foods, searchIndex);
  return searchIndex;
}

function buildSearchIndex(foods: Food[]): IndexedFood[] {
  return foods
    .map((food) => ({
      food,
      nameWords: splitWords(food.name),
      aliasWords: food.aliases.map(splitWords),
    }))
    .sort((first, second) => first.food.name.length - second.food.name.length);
}

function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  return unaccentedText
    .toLowerCase()
    .split(/[\s,()-]+/)
    .filter(Boolean);
}

function containsEveryWord(words: string[], queryWords: string[]): boolean {
  return queryWords.every((queryWord) =>
    words.some((word) => word.startsWith(queryWord) || isSameNoun(word, queryWord)),
  );
}

function hasSameWords(words: string[], queryWords: string[]): boolean {
  return (
    words.length === queryWords.length &&
    words.every((word, index) => isSameNoun(word, queryWords[index] ?? ''))
  );
}

function isSameNoun(first: string, second: string): boolean {
  return first[0] === second[0] && removePluralEnding(first) === removePluralEnding(second);
}

function removePluralEnding(word: string): string {
  return word.replace(/ies$/, 'y').replace(/(o|ch|sh)es$|s$/, '$1');
}
