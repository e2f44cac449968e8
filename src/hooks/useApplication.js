import {createContext, use} from 'react';

export const ApplicationContext = createContext(null);

/** For what cannot be an endpoint: DatePicker, the clock, photo URIs and subscriptions. */
export function useApplication() {
  return use(ApplicationContext);
}
