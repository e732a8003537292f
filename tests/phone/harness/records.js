// A record's key is the app's own, so tests name a record by the register's id.
import { setFlags } from '../../../data/db/flags';

export const keyOf = async (diary, section, id, profileId) =>
  (await diary.rows(section, profileId)).find((row) => row.id === `${id}`).key;

export const flag = async (diary, section, kind, id, profileId) =>
  diary.write(
    setFlags,
    { section, kind, keys: [await keyOf(diary, section, id, profileId)] },
    profileId,
  );

export const tick = (diary, id, profileId) => flag(diary, 'homework', 'done', id, profileId);
