import { useEffect, useRef } from 'react';
import { toast } from 'sonner-native';

/** For work that outlives its sheet: `tell(title, description)` shows only once the sheet is gone. */
export function useToastOnceClosed() {
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  return function tell(title, description) {
    if (!isOpen.current) toast(title, { description });
  };
}
