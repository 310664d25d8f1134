/** "2 cases + 3" for a quantity of at least one case, else null. */
export const describeCases = (qty, unitsPerCase, t) => {
  if (unitsPerCase <= 1 || qty < unitsPerCase) return null;
  const cases = t('catalog.caseCount', { count: Math.floor(qty / unitsPerCase) });
  const looseQty = qty % unitsPerCase;
  return looseQty > 0 ? t('catalog.casesAndUnits', { cases, looseQty }) : cases;
};
