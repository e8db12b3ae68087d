/** On a phone there is only one instance of the app, so the database is always free. */
export async function claimDatabase(_onHeldElsewhere: () => void): Promise<void> {}
