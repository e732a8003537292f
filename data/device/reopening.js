/** On a phone a failed opening can simply be tried again. */
export const retryOpening = (openAgain) => openAgain();

export const withSecondChance = (opening) => opening;
