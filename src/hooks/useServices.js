import { useContext } from 'react';

import { ServicesContext } from '../state/ServicesContext.js';

export function useServices() {
  return useContext(ServicesContext);
}
