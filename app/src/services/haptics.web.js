const none = () => {};

export const haptics = { tap: none, success: none, failure: none };
