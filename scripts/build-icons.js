// Cuts the Material icon font down to the icons in use, into the ignored folder generated/.
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../theme/iconNames.js';

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT = new URL('../generated/', import.meta.url);

const readVendored = (path) => readFile(new URL(import.meta.resolve(`${VENDOR}/${path}`)));

const allGlyphs = JSON.parse(await readVendored('glyphmaps/MaterialIcons.json'));
const unknown = ICON_NAMES.filter((name) => !allGlyphs[name]);
if (unknown.length) throw new Error(`Not Material icons: ${unknown.join(', ')}`);

const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, allGlyphs[name]]));
const characters = String.fromCodePoint(...Object.values(glyphs));
const font = await subsetFont(await readVendored('Fonts/MaterialIcons.ttf'), characters, {
  noLayoutClosure: true,
});

/** Whole or not at all, since another build may be reading the file. */
async function save(name, content) {
  const draft = new URL(`${name}.${process.pid}`, OUTPUT);
  await writeFile(draft, content);
  await rename(draft, new URL(name, OUTPUT));
}

await mkdir(OUTPUT, { recursive: true });
await save('icons.ttf', font);
await save('icons.json', JSON.stringify(glyphs));
