export * from "./comparing.ts";
export * from "./postingPay.ts";
export * from "./salary.ts";
export * from "./salaryForm.ts";
export * from "./situation.ts";
