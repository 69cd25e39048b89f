import { create } from 'zustand';

export interface DialogAction<Id extends string = string> {
  id: Id;
  label: string;
  variant: 'primary' | 'tinted' | 'danger' | 'plain';
}

interface DialogContent<Id extends string = string> {
  title: string;
  message?: string;
  actions: DialogAction<Id>[];
}

interface OpenDialog extends DialogContent {
  close(actionId: string | null): void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves with the pressed action's `id`, or with null when dismissed or replaced. */
export function showDialog<Id extends string>(content: DialogContent<Id>): Promise<Id | null> {
  useDialogStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    const close = (actionId: string | null) => {
      useDialogStore.setState({ dialog: null });
      resolve(content.actions.find((action) => action.id === actionId)?.id ?? null);
    };
    useDialogStore.setState({ dialog: { ...content, close } });
  });
}

/** Shows a dialog whose only action is OK. */
export function showMessageDialog(content: Omit<DialogContent, 'actions'>): void {
  void showDialog({ ...content, actions: [{ id: 'ok', label: 'OK', variant: 'primary' }] });
}
