import { MAX_PHOTO_BYTES } from '../../config/limits';
import { orderStudents, personaliseStudent } from '../db/household';
import { pickPhoto } from '../device/photos';
import { Failure } from '../Failure';

/** Lets the user pick a photo, stores it, and calls `save` with its `photoPath`. */
export async function storePickedPhoto(fileStore, owner, save) {
  const photo = await pickPhoto();
  if (!photo) return;
  if (photo.bytes.length > MAX_PHOTO_BYTES) throw new Failure('photoTooLarge');
  await fileStore.add(
    { owner, name: 'photo', type: photo.type },
    (append) => append(photo.bytes),
    (photoPath) => save({ photoPath }),
  );
}

/** What the user sets for a student. It stays on the device, and carries over the years. */
export function createStudents({ household, fileStore }) {
  const personalise = (studentId, change) =>
    household.change((sql) => personaliseStudent(sql, studentId, change));

  return {
    setNickname: (studentId, text) => personalise(studentId, { nickname: text.trim() || null }),
    setColour: (studentId, colour) => personalise(studentId, { colour }),
    choosePhoto: (studentId) =>
      storePickedPhoto(fileStore, studentId, (change) => personalise(studentId, change)),
    async removePhoto(studentId) {
      await personalise(studentId, { photoPath: null });
      await fileStore.sweep();
    },
    reorder: (studentIds) => household.change((sql) => orderStudents(sql, studentIds)),
  };
}
