/** Aborts an edit that would change what a formula reads. `message` is in the user's words. */
export class RefusedEditError extends Error {}
