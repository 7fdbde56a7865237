import { useMemo, useRef, useState } from 'react';

export interface SheetControl {
  isOpen: boolean;
  /** Increments on every `open`. Use it as a `key` to reset a sheet's form. */
  openCount: number;
  open: () => void;
  close: () => void;
  /** Closes the sheet, then runs `action`. iOS cannot present anything while a modal is closing. */
  closeAndRun: (action: () => void) => void;
  /** Called by `Sheet` when its exit animation ends. */
  handleClosed: () => void;
}

export function useSheet(): SheetControl {
  const [isOpen, setIsOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  const pendingAction = useRef<(() => void) | null>(null);

  const commands = useMemo<Omit<SheetControl, 'isOpen' | 'openCount'>>(
    () => ({
      open: () => {
        setOpenCount((count) => count + 1);
        setIsOpen(true);
      },
      close: () => setIsOpen(false),
      closeAndRun: (action) => {
        pendingAction.current = action;
        setIsOpen(false);
      },
      handleClosed: () => {
        const action = pendingAction.current;
        pendingAction.current = null;
        action?.();
      },
    }),
    [],
  );

  return useMemo(() => ({ isOpen, openCount, ...commands }), [isOpen, openCount, commands]);
}
