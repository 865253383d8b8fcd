import { useState } from 'react';

interface SheetState {
  /** Changes on each opening. As a `key`, it resets the sheet's form. */
  key: number;
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

export function useSheetState(): SheetState {
  const [state, setState] = useState({ key: 0, isOpen: false });
  return {
    ...state,
    open: () => setState(({ key }) => ({ key: key + 1, isOpen: true })),
    close: () => setState(({ key }) => ({ key, isOpen: false })),
  };
}
