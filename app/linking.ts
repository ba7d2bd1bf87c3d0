import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { SCREEN_PATHS, type Routes } from '@/constants/routes';

const SCREENS = Object.keys(SCREEN_PATHS);

/** Ties the browser's address and history to the screens. An unknown address opens Home. */
export const LINKING: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    screens: {
      ...SCREEN_PATHS,
      Calibration: {
        path: SCREEN_PATHS.Calibration,
        parse: { clubsFirst: (text) => text === 'true' },
      },
    },
  },
  // After a reload, Back rebuilds the state from an address. Fixed keys keep the open shots mounted.
  getStateFromPath(path, config) {
    const [found = { name: 'Home' }] = getStateFromPath(path, config)?.routes ?? [];
    return {
      index: SCREENS.indexOf(found.name),
      routes: SCREENS.map((name) => ({ ...(name === found.name && found), name, key: name })),
    };
  },
};
