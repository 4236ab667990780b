import { createStore, type StoreApi } from "zustand";
import type { IconName } from "../components/Icon";

export interface DialogChoice<Id extends string = string> {
  id: Id;
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface DialogContent {
  title: string;
  message?: string;
  /** Replaces "Cancel". */
  cancelLabel?: string;
  /** Aborting closes the dialog as if the user had cancelled. */
  signal?: AbortSignal;
}

export interface OpenDialog extends DialogContent {
  kind: "confirmation" | "menu";
  choices: readonly DialogChoice[];
  close(choiceId: string | null): void;
}

export interface Dialogs {
  store: StoreApi<{ dialog: OpenDialog | null }>;
  confirm(options: DialogContent & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean>;
  /** Shows an action menu. Resolves to null when it is cancelled. */
  choose<Id extends string>(
    options: DialogContent & { choices: readonly DialogChoice<Id>[] },
  ): Promise<Id | null>;
  dismiss(): void;
}

export function createDialogs(): Dialogs {
  const store = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

  function dismiss(): void {
    store.getState().dialog?.close(null);
  }

  function open(content: Omit<OpenDialog, "close">): Promise<string | null> {
    dismiss();
    return new Promise((resolve) => {
      function close(choiceId: string | null): void {
        content.signal?.removeEventListener("abort", dismiss);
        store.setState({ dialog: null });
        resolve(choiceId);
      }
      content.signal?.addEventListener("abort", dismiss);
      store.setState({ dialog: { ...content, close } });
    });
  }

  return {
    store,
    dismiss,
    async confirm({ confirmLabel, isDestructive, ...content }) {
      const choices = [{ id: "confirm", label: confirmLabel, isDestructive }];
      return (await open({ ...content, kind: "confirmation", choices })) !== null;
    },
    async choose(options) {
      const choiceId = await open({ ...options, kind: "menu" });
      return options.choices.find((choice) => choice.id === choiceId)?.id ?? null;
    },
  };
}
