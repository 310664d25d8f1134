import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { isRtlLanguage } from '../config/languages';

const DirectionContext = createContext(false);

export const DirectionProvider = ({ children }) => {
  const { i18n } = useTranslation();
  return (
    <DirectionContext.Provider value={isRtlLanguage(i18n.language)}>{children}</DirectionContext.Provider>
  );
};

export const useIsRtl = () => useContext(DirectionContext);
