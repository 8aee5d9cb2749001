import {useEffect, useRef, type RefObject} from 'react';

/** For a callback that can run after its screen has closed. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}
