import { createSchema1 } from './schema/1';
import { upgradeToSchema2 } from './schema/2';

/**
 * Entry n takes the database from version n to n + 1. A released entry never changes. Each upgrade
 * ends in `readAgain`, so a change in how records are read needs an entry too, if only an empty one.
 */
export const MIGRATIONS = [createSchema1, upgradeToSchema2];
