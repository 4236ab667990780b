export const en = {
  find: "Find OBS on this Wi-Fi",
  cameraHint: "Or point your phone’s camera at the code under Show Connect Info in OBS.",
  title: "Find OBS",
  status: { scanning: "Searching this Wi-Fi…", finished: "Search finished", cancelled: "Search stopped" },
  progress: "{{probedCount}} of {{totalCount}} addresses",
  stop: "Stop searching",
  searchAgain: "Search again",
  typeAddress: "Type the address",
  resultsTitle: "Computers with OBS",
  resultsFootnote:
    "Not sure which one? OBS shows its address and password under Tools › WebSocket Server Settings › Show Connect Info.",
  passwordRequired: "Needs its password",
  passwordPlaceholder: "Required by this OBS",
  noPassword: "No password needed",
  emptyTitle: "No OBS found",
  emptyMessage:
    "In OBS, open Tools › WebSocket Server Settings and turn the server on, with port 4455. Check that this phone is on the same network, not a guest Wi-Fi, and that Boothless may use the local network.",
  noNetworkMessage:
    "The search needs this phone’s Wi-Fi address. Join the network that the OBS computer is on, and turn off any VPN.",
};

export const es: typeof en = {
  find: "Buscar OBS en este Wi-Fi",
  cameraHint: "O apunta la cámara del teléfono al código de Mostrar información de conexión, en OBS.",
  title: "Buscar OBS",
  status: {
    scanning: "Buscando en este Wi-Fi…",
    finished: "Búsqueda terminada",
    cancelled: "Búsqueda detenida",
  },
  progress: "{{probedCount}} de {{totalCount}} direcciones",
  stop: "Detener la búsqueda",
  searchAgain: "Buscar de nuevo",
  typeAddress: "Escribir la dirección",
  resultsTitle: "Equipos con OBS",
  resultsFootnote:
    "¿No sabes cuál es? OBS muestra su dirección y su contraseña en Herramientas › Ajustes del servidor WebSocket › Mostrar información de conexión.",
  passwordRequired: "Pide contraseña",
  passwordPlaceholder: "Este OBS la pide",
  noPassword: "No pide contraseña",
  emptyTitle: "No se encontró OBS",
  emptyMessage:
    "En OBS, abre Herramientas › Ajustes del servidor WebSocket y activa el servidor, con el puerto 4455. Comprueba que el teléfono está en la misma red, no en la de invitados, y que Boothless puede usar la red local.",
  noNetworkMessage:
    "La búsqueda necesita la dirección Wi-Fi del teléfono. Únete a la red del equipo con OBS y desactiva la VPN.",
};
