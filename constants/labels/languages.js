import { distinct } from '../../utils/lists';
import { languageFiles } from './languageFiles';

export const FALLBACK_LANGUAGE = 'en';

/** The folders' names, which are language codes. */
export const LANGUAGES = distinct([...languageFiles.keys()].map((path) => path.split('/')[1]));

export const labelsOf = (language) => languageFiles(`./${language}/index.js`);

/** A language's name in that language. */
export const ownNameOf = (language) => languageFiles(`./${language}/language.json`).name;
