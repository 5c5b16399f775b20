import { useWords } from "@/hooks/useWords";

const en = {
  title: "Local store and push",
  intro: "These stand in for the app store's and the phone's own settings. No money moves.",
  sheet: "Local store",
  choices: {
    charged: "Confirm purchase",
    failed: "Decline the payment",
    pending: "Leave it pending",
  },
  approve: "Approve the pending purchase",
  events: {
    renew: "Renew",
    cancel: "Cancel renewal",
    grace: "Fail the payment, with grace",
    expire: "Expire",
    refund: "Refund",
  },
  noSubscription: "This device has bought nothing yet.",
  phone: "Phone",
  allowNotifications: "Allow notifications",
  signIn: {
    title: "Local sign-in",
    note: "For trying the app. Any address works, with no password.",
    email: "E-mail address",
    badEmail: "Enter an address such as name@example.org.",
    submit: "Continue",
  },
};

const es: typeof en = {
  title: "Tienda y avisos locales",
  intro: "Sustituyen a los ajustes de la tienda y del teléfono. No se cobra nada.",
  sheet: "Tienda local",
  choices: {
    charged: "Confirmar compra",
    failed: "Rechazar el pago",
    pending: "Dejarla pendiente",
  },
  approve: "Aprobar la compra pendiente",
  events: {
    renew: "Renovar",
    cancel: "Cancelar la renovación",
    grace: "Fallar el cobro, con periodo de gracia",
    expire: "Caducar",
    refund: "Reembolsar",
  },
  noSubscription: "Este dispositivo aún no ha comprado nada.",
  phone: "Teléfono",
  allowNotifications: "Permitir notificaciones",
  signIn: {
    title: "Acceso local",
    note: "Para probar la aplicación. Vale cualquier dirección, sin contraseña.",
    email: "Correo electrónico",
    badEmail: "Escribe una dirección como nombre@example.org.",
    submit: "Continuar",
  },
};

export function useLocalWords(): typeof en {
  return { en, es }[useWords().language];
}
