import { personaliseParent } from '../db/parent';
import { storePickedPhoto } from './students';

/** The parent's own name and photo, which head Family. They stay on the device. */
export function createParent({ db, fileStore }) {
  const personalise = (change) => db.write((sql) => personaliseParent(sql, change));
  return {
    setName: (text) => personalise({ name: text.trim() || null }),
    choosePhoto: () => storePickedPhoto(fileStore, 'parent', personalise),
    async removePhoto() {
      await personalise({ photoPath: null });
      await fileStore.sweep();
    },
  };
}
