/**
 * For a trigger whose work grows with a user's followers or content. A retry starts from the first
 * page, so work that exceeds the default timeout of 60 s would never finish.
 */
export const FAN_OUT_TRIGGER_OPTIONS = { retry: true, timeoutSeconds: 540 };
