import { createStore, type StoreApi } from "zustand";

const TOAST_DURATION_MS = 4000;

export interface Toast {
  message: string;
  tone: "danger" | "healthy" | "warning";
}

export interface Toasts {
  store: StoreApi<{ toast: Toast | null }>;
  /** Replaces the visible toast. Repeating it only extends its time, so a burst of failures shows once. */
  show(message: string, tone?: Toast["tone"]): void;
  dismiss(): void;
}

export function createToasts(): Toasts {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dismiss(): void {
    clearTimeout(timer);
    store.setState({ toast: null });
  }

  function show(message: string, tone: Toast["tone"] = "danger"): void {
    clearTimeout(timer);
    timer = setTimeout(dismiss, TOAST_DURATION_MS);
    if (store.getState().toast?.message !== message) store.setState({ toast: { message, tone } });
  }

  return { store, show, dismiss };
}
