import { useCallback, useState } from 'react';

/** `[size, handleLayout]`. The size is null until the view with that `onLayout` is laid out. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);

  const handleLayout = useCallback(({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A hidden tab measures as nothing, and keeps the size that it will come back with.
    if (width === 0) return;
    setSize((old) => (old?.width === width && old?.height === height ? old : { width, height }));
  }, []);

  return [size, handleLayout];
}
