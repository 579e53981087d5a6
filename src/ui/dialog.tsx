import { type ReactElement, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { Button, type ButtonVariant } from './Button';
import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { Sheet } from './Sheet';
import type { Tone } from './tokens';

interface DialogAction<Value> {
  value: Value;
  label: string;
  variant?: ButtonVariant;
}

export interface DialogOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
}

interface DialogContent {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  /** The label of the last button, which resolves with null. Null leaves that button out. */
  cancelLabel?: string | null;
}

interface Dialog<Value> extends DialogContent {
  /** Choices shown as rows, for a menu. */
  options?: readonly DialogOption<Value>[];
  /** Choices shown as stacked buttons. */
  actions?: readonly DialogAction<Value>[];
}

interface DialogState {
  dialog: Dialog<string> | null;
  isVisible: boolean;
  selectedValue: string | null;
  resolve?(value: string | null): void;
}

const INITIAL_STATE: DialogState = { dialog: null, isVisible: false, selectedValue: null };
const useDialogStore = create<DialogState>(() => INITIAL_STATE);

/**
 * Shows `dialog` and resolves with the chosen value, or null, once it is dismissed.
 * Resolves with null at once while another dialog is open, so that a double tap asks once.
 */
export function showDialog<const Value extends string>(
  dialog: Dialog<Value>,
): Promise<Value | null> {
  if (useDialogStore.getState().dialog) return Promise.resolve(null);
  return new Promise((resolve) => {
    useDialogStore.setState({
      dialog,
      isVisible: true,
      selectedValue: null,
      // `selectedValue` is always null or the value of one of this dialog's choices.
      resolve: (selectedValue) => resolve(selectedValue as Value | null),
    });
  });
}

export async function confirmAction({
  confirmLabel,
  isDestructive = false,
  ...content
}: DialogContent & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const choice = await showDialog({
    tone: isDestructive ? 'danger' : 'accent',
    ...content,
    actions: [
      { value: 'confirm', label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary' },
    ],
  });
  return choice === 'confirm';
}

function closeDialog(selectedValue: string | null): void {
  if (useDialogStore.getState().isVisible) {
    useDialogStore.setState({ isVisible: false, selectedValue });
  }
}

function resolveDialog(): void {
  const { resolve, selectedValue } = useDialogStore.getState();
  useDialogStore.setState(INITIAL_STATE, true);
  resolve?.(selectedValue);
}

/** Renders the dialog of `showDialog`. Mounted once, at the root. */
export function DialogHost(): ReactElement | null {
  const { dialog, isVisible } = useDialogStore();
  useEffect(() => resolveDialog, []);
  if (!dialog) return null;

  const { icon, tone, options, actions, cancelLabel = 'Cancel' } = dialog;
  return (
    <Sheet
      isVisible={isVisible}
      title={dialog.title}
      message={dialog.message}
      illustration={
        dialog.illustration ?? (icon && <IconCircle icon={icon} tone={tone} size={64} />)
      }
      onClose={() => closeDialog(null)}
      onDismissed={resolveDialog}
      footer={
        <>
          {actions?.map(({ value, label, variant }) => (
            <Button
              key={value}
              label={label}
              variant={variant}
              onPress={() => closeDialog(value)}
            />
          ))}
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="ghost" onPress={() => closeDialog(null)} />
          )}
        </>
      }
    >
      {options && (
        <RowGroup>
          {options.map((option) => (
            <Row
              key={option.value}
              title={option.label}
              subtitle={option.description}
              titleColor={option.isDestructive ? 'danger' : 'text'}
              leading={
                <IconCircle icon={option.icon} tone={option.isDestructive ? 'danger' : 'accent'} />
              }
              trailing={null}
              onPress={() => closeDialog(option.value)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
