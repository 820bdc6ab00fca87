import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAds } from './AdsContext';

/** While `isLocked` is true and the screen is focused, the banner neither appears nor collapses. */
export function useAdLayoutLock(isLocked: boolean): void {
  const { lockLayout } = useAds();
  useFocusEffect(useCallback(() => (isLocked ? lockLayout() : undefined), [isLocked, lockLayout]));
}
