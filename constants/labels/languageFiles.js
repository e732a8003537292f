/** Each language's folder, which Metro finds as it does the routes. A file runs when it is asked for. */
export const languageFiles = require.context('.', true, /^\.\/[^/]+\/(index\.js|language\.json)$/);
