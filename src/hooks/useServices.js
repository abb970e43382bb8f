import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** For calls that change no state, such as opening a link. Everything else goes through a thunk. */
export function useServices() {
  return useContext(ServicesContext);
}
