// A browser offers only a coarse buzz, which is worse than nothing.
export const feelKeyPress = (): void => undefined;
export const feelSuccess = (): void => undefined;
