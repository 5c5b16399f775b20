export const assistantEn = {};

export const assistantEs: typeof assistantEn = {};
