export const alertsEn = {};

export const alertsEs: typeof alertsEn = {};
