// A browser has no secure store, so a password lasts only as long as the page.
const passwords = new Map();

export const vault = {
  read: async (key) => passwords.get(key) ?? localStorage.getItem(key),
  async write(key, value, { isPassword = false } = {}) {
    if (isPassword) passwords.set(key, value);
    else localStorage.setItem(key, value);
  },
  async remove(key) {
    passwords.delete(key);
    localStorage.removeItem(key);
  },
};
