const LOCK = 'diary-database';
let claimed;

const hold = (options) =>
  new Promise((resolve, reject) => {
    const keep = (lock) => {
      resolve(Boolean(lock));
      return lock && new Promise(() => {});
    };
    navigator.locks.request(LOCK, options, keep).catch(reject);
  });

/** Only one tab can open the database. Waits for the others to close, and says so. */
export function claimStorage(onWait) {
  claimed ??= hold({ ifAvailable: true }).then((isOurs) => {
    if (isOurs) return true;
    onWait();
    return hold({});
  });
  return claimed;
}
