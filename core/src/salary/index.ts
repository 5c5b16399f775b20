export * from "./salary.ts";
export * from "./salaryForm.ts";
