/** Increase it with every change to a rule's condition, outcome or weight. */
export const RULES_VERSION = 1;
