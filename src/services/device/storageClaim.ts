/** A phone runs one copy of the app, so there is nobody to claim the database from. */
export async function claimStorage(): Promise<void> {}
