import { formatDay, type Language } from "@destinos/core";
import type { PostingData } from "../../domain/catalogue/postings.ts";

const WORDS = {
  es: {
    call: "Nueva convocatoria",
    correction: "Corrección de una convocatoria",
    more: (count: number) => `y ${count} más`,
    lead: (reference: string, day: string) =>
      `El BOE del ${day} (${reference}) incluye estos puestos de tus favoritos:`,
    open: "Ver la convocatoria y su plazo",
    stop: "Para dejar de recibir estos avisos, desactiva «Avisos por correo» en Perfil",
    notice:
      "Basado en datos de la Agencia Estatal Boletín Oficial del Estado. Destinos no es un servicio oficial.",
  },
  en: {
    call: "New call",
    correction: "Correction to a call",
    more: (count: number) => `and ${count} more`,
    lead: (reference: string, day: string) =>
      `The gazette of ${day} (${reference}) lists these posts from your favourites:`,
    open: "See the call and its deadline",
    stop: "To stop these messages, turn off “E-mail alerts” in Profile",
    notice:
      "Based on data from the Agencia Estatal Boletín Oficial del Estado. Destinos is not an official service.",
  },
};

interface Call {
  id: string;
  gazetteRef: string;
  publishedOn: string;
  nature: string;
}

export function alertText(
  channel: "push" | "email",
  call: Call,
  postings: PostingData[],
  language: Language,
  publicUrl: string,
): { subject: string; text: string } {
  const words = WORDS[language];
  const heading = call.nature === "correction" ? words.correction : words.call;
  const names = postings.map(
    ({ postName, missionName, city }) =>
      `${postName}, ${missionName}${missionName.endsWith(city) ? "" : ` (${city})`}`,
  );
  const short = [names[0], names.length > 1 && words.more(names.length - 1)].filter(Boolean).join(" ");
  if (channel === "push") return { subject: heading, text: short };
  const paragraphs = [
    words.lead(call.gazetteRef, formatDay(call.publishedOn, language)),
    names.map((name) => `- ${name}`).join("\n"),
    `${words.open}: ${publicUrl}/gazette/${call.id}`,
    `${words.stop}: ${publicUrl}/profile`,
    words.notice,
  ];
  return { subject: `${heading}: ${short}`, text: paragraphs.join("\n\n") };
}
