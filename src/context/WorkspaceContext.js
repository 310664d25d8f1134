import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getCompanyDate } from '../domain/calendar';
import { useClock } from '../hooks/useClock';
import { createFormatter } from '../i18n/formatter';

const WorkspaceContext = createContext(null);

export const WorkspaceProvider = ({ user, company, workspace, children }) => {
  const { t, i18n } = useTranslation();
  const today = useClock((now) => getCompanyDate(now, company));
  const format = useMemo(
    () => createFormatter({ language: i18n.language, company, t }),
    [i18n.language, company, t],
  );
  const value = useMemo(
    () => ({ ...workspace, user, company, today, t, format }),
    [workspace, user, company, today, t, format],
  );
  return <WorkspaceContext.Provider value={value}>{children}</WorkspaceContext.Provider>;
};

/**
 * The signed-in `user`, their `company`, its `today`, `format`, and the services of services/workspace.js.
 * List rows also take `t` from here, since `useTranslation` copies the i18next instance on each mount.
 */
export const useWorkspace = () => useContext(WorkspaceContext);
