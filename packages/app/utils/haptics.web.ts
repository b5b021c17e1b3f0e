const nothing = (): void => undefined;

export const haptics = { selection: nothing, success: nothing, warning: nothing };
