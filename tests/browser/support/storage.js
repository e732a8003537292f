/** Runs in the page. Every stored name and its bytes, as Latin-1 text. */
async function readStorage() {
  const textOf = async (body) => new TextDecoder('latin1').decode(await body.arrayBuffer());

  async function filesIn(folder) {
    const texts = [];
    for await (const entry of folder.values()) {
      if (entry.kind === 'directory') texts.push(...(await filesIn(entry)));
      else texts.push(await textOf(await entry.getFile()));
    }
    return texts;
  }

  const cached = {};
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const request of await cache.keys()) {
      cached[decodeURIComponent(new URL(request.url).pathname)] = await textOf(
        await cache.match(request),
      );
    }
  }

  return {
    database: (await filesIn(await navigator.storage.getDirectory())).join('\n'),
    local: { ...localStorage },
    session: { ...sessionStorage },
    history: JSON.stringify([location.href, history.state]),
    cookies: document.cookie,
    cached,
  };
}

/** All that the browser keeps for the app. `files` are the cached entries that are not the build. */
export async function storageOf(app) {
  const storage = await app.page.evaluate(readStorage);
  const files = Object.keys(storage.cached).filter((path) => path.startsWith('/stored-files/'));
  return { ...storage, files };
}

/** Runs in the page. Spoils each statement that holds `part` on its way to SQLite's worker. */
function spoilStatements(part) {
  window.send ??= Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message, ...rest) {
    if (part && message.data?.source?.includes(part)) message.data.source = 'not SQL';
    window.send.call(this, message, ...rest);
  };
}

/** Relaunches the app with the statements that hold `part` failing, or with null none. */
export async function breakQueries(app, part) {
  await app.page.addInitScript(spoilStatements, part);
  await app.open();
}
