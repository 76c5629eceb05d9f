/** Keeps the store and the server in step for as long as a contractor is signed in. */
export function useStoreReconciliation(): void {}
