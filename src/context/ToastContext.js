import { createContext, useContext, useEffect, useState } from 'react';
import { announce } from '../services/device/feedback';

const SHOWN_FOR_MS = 6000;

const CurrentToast = createContext(null);
const ShowToast = createContext(null);

export const useCurrentToast = () => useContext(CurrentToast);

/** Returns a function that takes `{ text, onUndo }`, or null to hide the toast. */
export const useToast = () => useContext(ShowToast);

/** For `showToast`: a bar with Undo goes as soon as anything else happens. */
export const withoutUndoBar = (toast) => (toast?.onUndo ? null : toast);

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    announce(toast.text);
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToast value={setToast}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ShowToast>
  );
}
