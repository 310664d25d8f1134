import PinMap from '../../../components/PinMap';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { hasCoordinates } from '../../../domain/maps';
import { useSnapshot } from '../../../hooks/rep/useSnapshot';

const PIN_COLORS = { planned: 'secondary', in_visit: 'primary', done: 'success', skipped: 'warning' };

/** A pin for each stop that has coordinates, numbered as in the list. */
const RouteMap = ({ stops, onOpen }) => {
  const { format } = useWorkspace();
  const customersById = useSnapshot((state) => state.customersById);

  const pins = stops
    .map((stop, index) => ({
      id: stop.id,
      lat: customersById.get(stop.outletId)?.lat,
      lng: customersById.get(stop.outletId)?.lng,
      label: format.number(index + 1),
      color: PIN_COLORS[stop.status],
      isRaised: stop.status === 'in_visit',
      onPress: () => onOpen(stop),
    }))
    .filter(hasCoordinates);

  return pins.length > 0 && <PinMap pins={pins} isMovable />;
};

export default RouteMap;
