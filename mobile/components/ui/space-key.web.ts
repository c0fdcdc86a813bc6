import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons with the space bar; checkboxes, switches and tabs need it too. */
export const pressOnSpace = (role: string, press: () => void): object =>
  role === 'button'
    ? {}
    : {
        onKeyDown(event: KeyboardEvent) {
          if (event.key !== ' ') return;
          event.preventDefault();
          press();
        },
      };
