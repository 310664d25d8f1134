import { useWorkspace } from '../../context/WorkspaceContext';
import Badge from '../Badge';

const PromotionBadge = ({ promotion }) => {
  const { t, format } = useWorkspace();

  return promotion.type === 'percent' ? (
    <Badge
      tone="success"
      icon="pricetag"
      label={t('catalog.percentOff', { percent: format.percent(promotion.value) })}
    />
  ) : (
    <Badge
      tone="success"
      icon="gift"
      label={t('catalog.freeUnits', { buyQty: promotion.buyQty, freeQty: promotion.freeQty })}
    />
  );
};

export default PromotionBadge;
