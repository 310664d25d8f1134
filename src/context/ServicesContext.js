import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export const ServicesProvider = ServicesContext.Provider;

/** See services/appServices.js. */
export const useServices = () => useContext(ServicesContext);

export const useDevice = () => useServices().device;
