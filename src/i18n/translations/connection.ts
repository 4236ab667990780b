export const en = {
  stage: {
    socket: "Reaching the computer",
    handshake: "Greeting OBS",
    authenticating: "Checking the password",
  },
  status: {
    idle: "Not connected",
    connecting: "Connecting to OBS…",
    authenticating: "Connecting to OBS…",
    connected: "Connected",
    reconnecting: "Reconnecting to OBS…",
    failed: "OBS is not connected",
  },
  failure: {
    wrongPassword: "Wrong password",
    unreachable: "Host unreachable – check same Wi-Fi",
    unsupportedVersion: "Server version unsupported",
    kicked: "Disconnected from the OBS computer",
  },
  help: {
    wrongPassword: "In OBS, open Tools › WebSocket Server Settings › Show Connect Info.",
    unreachable:
      "Check that OBS is open with its WebSocket server on, and that the computer’s firewall allows it. On this device, turn off mobile data and allow Boothless to use the local network.",
    unsupportedVersion:
      "Boothless needs OBS 28 or later. The older WebSocket 4 plugin, usually on port 4444, does not work: use the port under Tools › WebSocket Server Settings.",
    kicked: "Someone at the computer ended this connection. Check with them before you retry.",
  },
  leaveTitle: "Leave this venue?",
  leaveMessage: "The stream and the recording carry on.",
  leave: "Leave",
  editProfile: "Edit profile",
  continueWithoutObs: "Continue without OBS",
  openSystemSettings: "Open Settings",
  noWifi: "Connect to the venue Wi-Fi",
  switchingCollection: "OBS is switching scene collection…",
  controlsPaused: "OBS controls return by themselves.",
  waitingTitle: "This needs OBS",
  stillAvailable: "Cameras, slides and projectors work without OBS.",
  commandTimeout: "OBS did not answer",
  commandRefused: "OBS refused that change",
  commandInterrupted: "The connection to OBS was interrupted",
  permissionHeader: "Permission",
  permissionTitle: "Allow access to the local network",
  permissionMessage:
    "Boothless reaches OBS, cameras and projectors over the venue’s Wi-Fi and never uses the internet. In Settings, open Permissions and allow Nearby devices.",
};

export const es: typeof en = {
  stage: {
    socket: "Buscando el equipo",
    handshake: "Saludando a OBS",
    authenticating: "Comprobando la contraseña",
  },
  status: {
    idle: "Sin conexión",
    connecting: "Conectando con OBS…",
    authenticating: "Conectando con OBS…",
    connected: "Conectado",
    reconnecting: "Reconectando con OBS…",
    failed: "OBS no está conectado",
  },
  failure: {
    wrongPassword: "Contraseña incorrecta",
    unreachable: "Equipo inaccesible – revisa que sea el mismo Wi-Fi",
    unsupportedVersion: "Versión del servidor no compatible",
    kicked: "Te desconectaron desde el equipo con OBS",
  },
  help: {
    wrongPassword:
      "En OBS, abre Herramientas › Ajustes del servidor WebSocket › Mostrar información de conexión.",
    unreachable:
      "Comprueba que OBS esté abierto con el servidor WebSocket activado y que el cortafuegos lo permita. En este dispositivo, desactiva los datos móviles y deja que Boothless use la red local.",
    unsupportedVersion:
      "Boothless necesita OBS 28 o posterior. El antiguo complemento WebSocket 4, normalmente en el puerto 4444, no sirve: usa el puerto de Herramientas › Ajustes del servidor WebSocket.",
    kicked: "Alguien cerró esta conexión desde el equipo. Consúltalo antes de reintentar.",
  },
  leaveTitle: "¿Salir de esta sede?",
  leaveMessage: "La emisión y la grabación continúan.",
  leave: "Salir",
  editProfile: "Editar perfil",
  continueWithoutObs: "Continuar sin OBS",
  openSystemSettings: "Abrir Ajustes",
  noWifi: "Conéctate al Wi-Fi de la sede",
  switchingCollection: "OBS está cambiando de colección…",
  controlsPaused: "Los controles de OBS volverán solos.",
  waitingTitle: "Esto necesita OBS",
  stillAvailable: "Cámaras, láminas y proyectores funcionan sin OBS.",
  commandTimeout: "OBS no respondió",
  commandRefused: "OBS rechazó ese cambio",
  commandInterrupted: "Se interrumpió la conexión con OBS",
  permissionHeader: "Permiso",
  permissionTitle: "Permite el acceso a la red local",
  permissionMessage:
    "Boothless llega a OBS, las cámaras y los proyectores por el Wi-Fi de la sede y nunca usa internet. En Ajustes, abre Permisos y permite Dispositivos cercanos.",
};
