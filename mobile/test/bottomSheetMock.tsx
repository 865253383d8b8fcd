import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

// The real modal unmounts after a closing animation that needs layout, which Jest does not compute.

type MockModalProps = Pick<BottomSheetModalProps, 'onDismiss'> & {
  ref: React.Ref<{ present: () => void; dismiss: () => void }>;
  children: React.ReactNode;
};

export function BottomSheetModal({ ref, onDismiss, children }: MockModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? children : null;
}

export function BottomSheetModalProvider({ children }: React.PropsWithChildren) {
  return children;
}

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput };
