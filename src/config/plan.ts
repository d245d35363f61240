import { DAY_MS, HOUR_MS } from './time';

export const TRIAL_DAYS = 14;
export const TRIAL_MS = TRIAL_DAYS * DAY_MS;

/** How long a plan stays active after its last successful verification. */
export const GRACE_PERIOD_DAYS = 7;
export const GRACE_PERIOD_MS = GRACE_PERIOD_DAYS * DAY_MS;

export const VERIFICATION_INTERVAL_MS = DAY_MS;

/** A refusal tends to repeat, and each attempt counts against the Play Integrity quota. */
export const REFUSAL_RETRY_DELAY_MS = HOUR_MS;

/** Play Integrity can take up to a minute to prepare. The request has its own timeout. */
export const ATTESTATION_TIMEOUT_MS = 60_000;

/** Every later verification and background run waits for the store's list of purchases. */
export const PURCHASE_LIST_TIMEOUT_MS = 10_000;

/** A store does not report a declined payment, so a pending purchase is shown for this long. */
export const PENDING_PURCHASE_TIMEOUT_MS = 3 * DAY_MS;
