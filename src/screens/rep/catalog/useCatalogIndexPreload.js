import { useEffect } from 'react';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getCatalogIndex } from '../../../domain/catalog';
import { useSnapshot } from '../../../hooks/rep/useSnapshot';

/** Builds the catalog's index after the first render, so that opening the catalog does not wait for it. */
export const useCatalogIndexPreload = () => {
  const { language } = useWorkspace().format;
  const products = useSnapshot((state) => state.products);

  useEffect(() => {
    const timer = setTimeout(() => getCatalogIndex(products, language));
    return () => clearTimeout(timer);
  }, [products, language]);
};
