import { z } from "zod";

export const address = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ""));
export const list = z.string().transform((text) =>
  text
    .split(",")
    .map((part) => part.trim())
    .filter(Boolean),
);
export const milliseconds = z.coerce.number().int().min(0);
export const onOff = z.enum(["on", "off"]).transform((value) => value === "on");
