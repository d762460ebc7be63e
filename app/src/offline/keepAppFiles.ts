/** An installed app has its files already. */
export const keepAppFiles: (apiUrl: string) => void = () => undefined;
