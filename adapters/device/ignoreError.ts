/** The rejection handler of a native call that nobody awaits, and whose failure loses nothing. */
export function ignoreError(): void {}
