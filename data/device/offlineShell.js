/** A phone has the app installed, so there is nothing to keep. */
export async function keepAppOffline() {}
