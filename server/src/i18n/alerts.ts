export const alertsEn = {
  alertTitle_call: "New call",
  alertTitle_correction: "Correction to a call",
  alertTitle_reminder: "Closing soon",
  alertTitle_result: "Result published",
  alertTitle_annulment: "Annulment published",
  alertLead_call: "The gazette of {{date}} ({{reference}}) lists these posts that you follow:",
  alertLead_reminder:
    "The call of {{date}} ({{reference}}) is about to close. It lists these posts that you follow:",
  alertLead_result: "The gazette of {{date}} ({{reference}}) decides on these posts that you follow:",
  alertMore: "and {{count}} more",
  alertCloses: "Closes on {{date}}.",
  alertClosesNext: "It has several closing dates. The next is {{date}}.",
  alertClosed: "The call closed on {{date}}.",
  alertDeadlineUnknown: "See the official text for the closing date.",
  alertCheckDeadline: "A local holiday may add a day. The official text is what counts.",
  alertOpen: "See it in Destinos",
  alertSource:
    "Based on data from the Agencia Estatal Boletín Oficial del Estado. Destinos is not an official service.",
  alertStop: "To stop these messages, turn off “E-mail alerts” in Profile, or open",
  unsubscribeQuestion: "Stop e-mail alerts from Destinos?",
  unsubscribeButton: "Stop e-mail alerts",
  unsubscribeDone: "You will get no more e-mail alerts. You can turn them on again in Profile.",
};

export const alertsEs: typeof alertsEn = {
  alertTitle_call: "Nueva convocatoria",
  alertTitle_correction: "Corrección de una convocatoria",
  alertTitle_reminder: "El plazo termina pronto",
  alertTitle_result: "Resolución publicada",
  alertTitle_annulment: "Anulación publicada",
  alertLead_call: "El BOE del {{date}} ({{reference}}) incluye estos puestos que sigues:",
  alertLead_reminder:
    "El plazo de la convocatoria del {{date}} ({{reference}}) está a punto de terminar. Incluye estos puestos que sigues:",
  alertLead_result: "El BOE del {{date}} ({{reference}}) resuelve sobre estos puestos que sigues:",
  alertMore: "y {{count}} más",
  alertCloses: "Plazo hasta el {{date}}.",
  alertClosesNext: "Tiene varios plazos. El próximo termina el {{date}}.",
  alertClosed: "El plazo terminó el {{date}}.",
  alertDeadlineUnknown: "Consulta el plazo en el texto oficial.",
  alertCheckDeadline: "Un festivo local puede añadir un día. Lo que cuenta es el texto oficial.",
  alertOpen: "Ver en Destinos",
  alertSource:
    "Basado en datos de la Agencia Estatal Boletín Oficial del Estado. Destinos no es un servicio oficial.",
  alertStop: "Para dejar de recibir estos avisos, desactiva «Avisos por correo» en Perfil, o abre",
  unsubscribeQuestion: "¿Dejar de recibir los avisos por correo de Destinos?",
  unsubscribeButton: "Dejar de recibirlos",
  unsubscribeDone: "No recibirás más avisos por correo. Puedes volver a activarlos en Perfil.",
};
