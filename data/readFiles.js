/** Every file of `data/reads`, which Metro finds as it does the routes. */
export const readFiles = require.context('./reads', true, /\.js$/);
