import { readFiles } from './readFiles';

const names = new Map();

/** A read's file and export, such as "grades/allMarks". */
export function nameOfRead(read) {
  if (!names.has(read)) {
    for (const file of readFiles.keys()) {
      for (const [name, exported] of Object.entries(readFiles(file))) {
        names.set(exported, `${file.slice('./'.length, -'.js'.length)}/${name}`);
      }
    }
  }
  if (!names.has(read)) throw new Error('A read must be exported from a file of data/reads');
  return names.get(read);
}
