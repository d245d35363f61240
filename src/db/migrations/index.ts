import { INITIAL_SCHEMA } from './initialSchema';

/** The script at index N upgrades `user_version` N to N + 1. Never edit a released script. */
export const MIGRATIONS = [INITIAL_SCHEMA];
