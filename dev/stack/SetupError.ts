/** A failure that the developer can fix. The launcher prints its one-line message and no stack. */
export class SetupError extends Error {}
