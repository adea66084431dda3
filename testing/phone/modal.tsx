import { createElement, useEffect } from 'react';
import { Platform, type ModalProps } from 'react-native';
import { phone } from './state';

/** iOS takes a moment to dismiss a dialog, and only it says when it has. */
export function Modal({ visible = true, onDismiss, ...props }: ModalProps) {
  useEffect(() => {
    if (!visible || Platform.OS !== 'ios') return;
    const dialog = Symbol();
    phone.presentedDialogs.add(dialog);
    return () => void setTimeout(() => phone.presentedDialogs.delete(dialog));
  }, [visible]);

  useEffect(() => {
    if (visible || Platform.OS !== 'ios') return;
    const timer = setTimeout(() => onDismiss?.());
    return () => clearTimeout(timer);
  }, [visible, onDismiss]);

  return visible ? createElement('Modal', props) : null;
}
