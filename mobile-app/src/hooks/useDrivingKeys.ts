import type { Control } from '@pista-b/core/driving';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { DrivingSession } from '../stores/driving-session-store';

export const HAS_KEYBOARD = Platform.OS === 'web';

const CONTROLS_BY_KEY_CODE: Record<string, Control> = {
  ArrowUp: 'accelerate',
  ArrowDown: 'brake',
  ArrowLeft: 'steerLeft',
  ArrowRight: 'steerRight',
  KeyQ: 'indicatorLeft',
  KeyE: 'indicatorRight',
  KeyA: 'laneLeft',
  KeyD: 'laneRight',
};

/** In a browser, maps the keyboard to the session's controls. */
export function useDrivingKeys(session: DrivingSession) {
  useEffect(() => {
    if (!HAS_KEYBOARD) return;
    function handleKey(event: KeyboardEvent) {
      const control = CONTROLS_BY_KEY_CODE[event.code];
      if (!control) return;
      const { pressControl, releaseControl } = session.getState();
      if (event.type === 'keyup') releaseControl(control);
      else if (!event.ctrlKey && !event.metaKey) pressControl(control);
    }
    document.addEventListener('keydown', handleKey);
    document.addEventListener('keyup', handleKey);
    return () => {
      document.removeEventListener('keydown', handleKey);
      document.removeEventListener('keyup', handleKey);
    };
  }, [session]);
}
