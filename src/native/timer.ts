import BackgroundTimer from 'react-native-background-timer';
import type { Timer } from '../types/devices';

/**
 * iOS holds a background task for each background timeout, even a cancelled
 * one. Position polling and long delays therefore use ordinary timers.
 */
const MIN_BACKGROUND_DELAY_MS = 250;
const MAX_BACKGROUND_DELAY_MS = 30000;

export const timer: Timer = {
  getTime: () => Date.now(),

  startTimeout(callback, delayMs) {
    if (
      delayMs < MIN_BACKGROUND_DELAY_MS ||
      delayMs > MAX_BACKGROUND_DELAY_MS
    ) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    }
    // React Native's own timers pause while Android shows another activity.
    const timeoutId = BackgroundTimer.setTimeout(callback, delayMs);
    return () => BackgroundTimer.clearTimeout(timeoutId);
  },
};
