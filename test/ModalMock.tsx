import { useEffect, useEffectEvent, useRef } from 'react';
import { type ModalProps, View } from 'react-native';

/** Unlike the preset's mock, this one calls `onDismiss` after it is hidden, as iOS does. */
export default function ModalMock({ visible = true, onDismiss, ...props }: ModalProps) {
  const wasVisible = useRef(visible);
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (wasVisible.current && !visible) reportDismissal();
    wasVisible.current = visible;
  }, [visible]);
  return visible ? <View {...props} /> : null;
}
