export const en = {
  databaseFailedTitle: "Your venues could not be opened",
  databaseFailedMessage: "Nothing has been erased. Check that the phone has free storage, then try again.",
  databaseNewerTitle: "Update Boothless",
  databaseNewerMessage:
    "Your venues were saved by a newer version of the app. They are untouched, and open again after you update.",
  renderFailedTitle: "This screen hit a problem",
  renderFailedMessage: "The stream, the recording and your connection are not affected.",
  reload: "Reload screen",
};

export const es: typeof en = {
  databaseFailedTitle: "No se pudieron abrir tus sedes",
  databaseFailedMessage:
    "No se ha borrado nada. Comprueba que el teléfono tenga espacio libre y vuelve a intentarlo.",
  databaseNewerTitle: "Actualiza Boothless",
  databaseNewerMessage:
    "Tus sedes se guardaron con una versión más reciente. Siguen intactas y se abrirán cuando actualices.",
  renderFailedTitle: "Esta pantalla tuvo un problema",
  renderFailedMessage: "La emisión, la grabación y tu conexión no se ven afectadas.",
  reload: "Recargar pantalla",
};
