const ROOT = '/stored-files/';

const openCache = () => caches.open('files');
const addressOf = (path) => ROOT + path.split('/').map(encodeURIComponent).join('/');
const folderOf = ({ url }) => new URL(url).pathname.slice(ROOT.length).split('/', 2).join('/');
const find = async (path) => (await openCache()).match(addressOf(path));
const objectUrls = new Map();

export const blobAt = async (path) => (await find(path)).blob();

export const files = {
  async write(path, fill) {
    const chunks = [];
    await fill((bytes) => chunks.push(bytes));
    await (await openCache()).put(addressOf(path), new Response(new Blob(chunks)));
  },
  read: async (path) => new Uint8Array(await (await find(path)).arrayBuffer()),
  exists: async (path) => Boolean(await find(path)),
  async uriOf(path) {
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(await blobAt(path)));
    return objectUrls.get(path);
  },
  listFolders: async () => (await (await openCache()).keys()).map(folderOf),
  async removeFolder(folder) {
    const cache = await openCache();
    const inside = (await cache.keys()).filter((entry) => folderOf(entry) === folder);
    await Promise.all(inside.map((entry) => cache.delete(entry)));
    for (const [path, url] of objectUrls) {
      if (path.startsWith(`${folder}/`) && objectUrls.delete(path)) URL.revokeObjectURL(url);
    }
  },
};
