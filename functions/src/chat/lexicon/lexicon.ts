import { SYSTEM_CATEGORIES, SYSTEM_CATEGORY_IDS } from '@alcorte/domain/categories';
import { listBrands } from '@alcorte/domain/merchants/brands';
import { LANGUAGES, type Language } from '@alcorte/domain/text';
import { PERIOD_WORDS } from '../parsing/periodWords';
import { toPhraseKey } from '../parsing/tokenize';
import type { Criterion } from '../query';
import { CATEGORY_PHRASES } from './categoryPhrases';
import { FIGURE_CUES } from './figureCues';
import { FILLERS } from './fillers';
import { listLightVerbs } from './lightVerbs';
import { OPERATION_CUES } from './operationCues';
import { listPhrases } from './phrases';
import { TOPICS } from './topics';

const CUES = { ...FIGURE_CUES, ...OPERATION_CUES };
export type Cue = keyof typeof CUES;

/** What a phrase means for every user. A filler has neither field. */
export interface Meaning {
  cue?: Cue;
  criterion?: Criterion;
}

type Entry = [phrase: string, meaning: Meaning];

const createEntries = (list: string, meaning: Meaning): Entry[] =>
  listPhrases(list).map((phrase) => [toPhraseKey(phrase), meaning]);

/** A later entry replaces an earlier one with the same phrase. */
function listEntries(language: Language): Entry[] {
  return [
    ...createEntries(FILLERS[language], {}),
    ...SYSTEM_CATEGORY_IDS.flatMap((categoryId) =>
      createEntries(
        `${SYSTEM_CATEGORIES[categoryId][language]}, ${CATEGORY_PHRASES[categoryId]?.[language] ?? ''}`,
        { criterion: { kind: 'category', categoryId } },
      ),
    ),
    ...TOPICS.flatMap((topic) =>
      createEntries(topic[language], {
        criterion: { kind: 'topic', categoryId: topic.categoryId, topic },
      }),
    ),
    ...(Object.keys(CUES) as Cue[]).flatMap((cue) => createEntries(CUES[cue][language], { cue })),
  ];
}

function listBrandEntries(): Entry[] {
  return listBrands().flatMap(({ name, spellings }) =>
    spellings
      .map(toPhraseKey)
      .flatMap((phrase) => [`${phrase}s`, phrase.replaceAll(' ', ''), phrase])
      .map((phrase): Entry => [phrase, { criterion: { kind: 'brand', name } }]),
  );
}

const listWords = (entries: Entry[]) => entries.flatMap(([phrase]) => phrase.split(' '));

function buildLexicon() {
  const brands = listBrandEntries();
  const [es, en] = [listEntries('es'), listEntries('en')];
  const periodWords = LANGUAGES.flatMap((language) => PERIOD_WORDS[language]);
  const verbs = listLightVerbs()
    .filter((verb) => !periodWords.includes(verb))
    .map((verb): Entry => [verb, {}]);
  return {
    /** People mix both languages, so each map has every phrase, and its own language has priority. */
    meanings: {
      es: new Map([...verbs, ...brands, ...en, ...es]),
      en: new Map([...verbs, ...brands, ...es, ...en]),
    },
    words: {
      es: new Set([...listWords(es), ...PERIOD_WORDS.es]),
      en: new Set([...listWords(en), ...PERIOD_WORDS.en]),
    },
    /** The words that can name a period, a category, a topic or a brand. */
    contentWords: new Set([
      ...periodWords,
      ...listWords([...es, ...en, ...brands].filter(([, { criterion }]) => criterion)),
    ]),
    cueWords: new Set(listWords([...es, ...en].filter(([, { cue }]) => cue))),
  };
}

let lexicon: ReturnType<typeof buildLexicon> | undefined;

/** Built on first use, because every Cloud Function loads this module. */
export const getLexicon = () => (lexicon ??= buildLexicon());
