export const en = {
  nameRequired: "Enter a name.",
  nameTooLong: "Use 40 characters or fewer.",
  nameTaken: "That name is already in use.",
  hostRequired: "Enter an IP address or a computer name.",
  hostInvalid: "Use an IP address like 192.168.1.20, or a name like stream-pc.local.",
  ipInvalid: "An IP address is four numbers from 0 to 255, like 192.168.1.20.",
  portInvalid: "The port is a number from 1 to 65535.",
  encryptedLink: "Encrypted links (wss, https) are not supported. Use the plain address.",
  linkDamaged: "The password in this link is damaged. Copy the link again.",
  credentialTooLong: "Use 500 characters or fewer.",
  pinInvalid: "The PIN is exactly 4 digits.",
  pinMismatch: "The two PINs are different.",
};

export const es: typeof en = {
  nameRequired: "Escribe un nombre.",
  nameTooLong: "Usa 40 caracteres o menos.",
  nameTaken: "Ese nombre ya está en uso.",
  hostRequired: "Escribe una dirección IP o el nombre del equipo.",
  hostInvalid: "Usa una dirección IP como 192.168.1.20 o un nombre como stream-pc.local.",
  ipInvalid: "Una dirección IP son cuatro números de 0 a 255, como 192.168.1.20.",
  portInvalid: "El puerto es un número de 1 a 65535.",
  encryptedLink: "No se admiten enlaces cifrados (wss, https). Usa la dirección sin cifrar.",
  linkDamaged: "La contraseña de este enlace está dañada. Cópialo de nuevo.",
  credentialTooLong: "Usa 500 caracteres o menos.",
  pinInvalid: "El PIN tiene exactamente 4 dígitos.",
  pinMismatch: "Los dos PIN no coinciden.",
};
