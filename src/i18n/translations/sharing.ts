export const en = {
  shareVenue: "Share venue",
  qrLabel: "QR code of {{name}}",
  qrHint: "Point the other phone’s camera at this code.",
  noQrTitle: "Too much for a QR code",
  noQrMessage: "Send the link instead. It carries the whole setup.",
  sendLink: "Send link",
  noSecrets: "Passwords and the PIN are never included. The other phone asks for them.",
  message:
    "{{name}}, for Boothless. If the link does not open, copy this message, add a venue in Boothless and choose “Paste a shared link”.",
  shareFailed: "Could not open the share sheet. Try again.",
  tooLargeTitle: "Too large to share",
  tooLargeMessage:
    "This venue does not fit in a link. Duplicate it, remove the cues and devices that the other phone does not need, and share the copy.",
  summaryTitle: "In this link",
  hiddenItems: "Visibility",
  hiddenCount_one: "{{count}} hidden scene or audio source",
  hiddenCount_other: "{{count}} hidden scenes and audio sources",
  pasteLink: "Paste a shared link",
  pasteTitle: "New venue",
  pasteHint:
    "On the phone that is set up, choose Share venue and send the link. You can paste the whole message.",
  linkLabel: "Link",
  next: "Next",
  noLinkFound: "There is no link in this text. It starts with boothless:// or obsws://.",
  pasteAnother: "Paste another link",
  reviewTitle: "Review link",
  add: "Add",
  imported: "Added to your venues",
  defaultName: "My venue",
  venueNoticeTitle: "A venue was shared with you",
  venueNoticeMessage: "Add it only if you know who sent it. Your other venues stay as they are.",
  obsNoticeTitle: "Filled in from OBS",
  obsNoticeMessage: "Check the address and name the venue. Nothing is added until you save.",
  passwordSection: "Passwords",
  passwordHint: "A link never carries them. Ask the sender, or add them later in Settings.",
  obsPassword: "OBS password",
  projectorPassword: "Password for {{name}}",
  lockHint: "The original has a PIN. Choose one for this phone, or leave it empty for no lock.",
  problems: {
    damaged: {
      title: "This link is damaged",
      message:
        "Part of it is missing or was altered. Copy all of it, or ask for it again. Nothing was changed.",
    },
    oversized: {
      title: "This link is too large",
      message:
        "It holds more than Boothless can import. Ask for a new link from Share venue. Nothing was changed.",
    },
    newerVersion: {
      title: "This link needs a newer Boothless",
      message: "Update the app on this phone, then open the link again. Nothing was changed.",
    },
    encrypted: {
      title: "Encrypted links are not supported",
      message:
        "Use the code under Show Connect Info in OBS, which starts with obsws://. Nothing was changed.",
    },
  },
};

export const es: typeof en = {
  shareVenue: "Compartir sede",
  qrLabel: "Código QR de {{name}}",
  qrHint: "Apunta la cámara del otro teléfono a este código.",
  noQrTitle: "No cabe en un código QR",
  noQrMessage: "Envía el enlace, que lleva toda la configuración.",
  sendLink: "Enviar enlace",
  noSecrets: "Las contraseñas y el PIN nunca se incluyen. El otro teléfono los pedirá.",
  message:
    "{{name}}, para Boothless. Si el enlace no se abre, copia este mensaje, añade una sede en Boothless y elige «Pegar un enlace compartido».",
  shareFailed: "No se pudo abrir el menú de compartir. Vuelve a intentarlo.",
  tooLargeTitle: "Demasiado grande para compartir",
  tooLargeMessage:
    "Esta sede no cabe en un enlace. Duplícala, quita lo que el otro teléfono no necesite y comparte la copia.",
  summaryTitle: "En este enlace",
  hiddenItems: "Visibilidad",
  hiddenCount_one: "{{count}} escena o fuente de audio oculta",
  hiddenCount_other: "{{count}} escenas y fuentes de audio ocultas",
  pasteLink: "Pegar un enlace compartido",
  pasteTitle: "Nueva sede",
  pasteHint:
    "En el teléfono ya configurado, elige Compartir sede y envía el enlace. Puedes pegar el mensaje entero.",
  linkLabel: "Enlace",
  next: "Seguir",
  noLinkFound: "Este texto no tiene ningún enlace. Empieza por boothless:// o por obsws://.",
  pasteAnother: "Pegar otro enlace",
  reviewTitle: "Revisar enlace",
  add: "Añadir",
  imported: "Añadida a tus sedes",
  defaultName: "Mi sede",
  venueNoticeTitle: "Han compartido una sede contigo",
  venueNoticeMessage: "Añádela solo si sabes quién la envió. Tus otras sedes no cambian.",
  obsNoticeTitle: "Datos tomados de OBS",
  obsNoticeMessage: "Revisa la dirección y ponle nombre a la sede. No se añade nada hasta que guardes.",
  passwordSection: "Contraseñas",
  passwordHint: "Un enlace nunca las lleva. Pídelas a quien lo envió o añádelas luego en Ajustes.",
  obsPassword: "Contraseña de OBS",
  projectorPassword: "Contraseña de {{name}}",
  lockHint: "La original tiene PIN. Elige uno para este teléfono, o déjalo vacío para no bloquearla.",
  problems: {
    damaged: {
      title: "Este enlace está dañado",
      message:
        "Le falta una parte o se alteró. Cópialo entero o pide que te lo reenvíen. No se ha cambiado nada.",
    },
    oversized: {
      title: "Este enlace es demasiado grande",
      message:
        "Contiene más de lo que Boothless puede importar. Pide uno nuevo desde Compartir sede. No se ha cambiado nada.",
    },
    newerVersion: {
      title: "Este enlace necesita un Boothless más reciente",
      message: "Actualiza la app en este teléfono y vuelve a abrir el enlace. No se ha cambiado nada.",
    },
    encrypted: {
      title: "No se admiten enlaces cifrados",
      message:
        "Usa el código de Mostrar información de conexión en OBS, que empieza por obsws://. No se ha cambiado nada.",
    },
  },
};
