/** An installed app has its own code with it. */
export async function keepCodeOffline() {}
