import { useNavigation } from '@react-navigation/native';
import { useWorkspace } from '../context/WorkspaceContext';
import ListRow from './ListRow';
import SyncStateBadge from './SyncStateBadge';
import Text from './Text';

/** One of today's cash payments in a list. It opens the receipt. */
const ReceiptRow = ({ title, payment: { id, amount, createdAt, receiptNumber, syncState } }) => {
  const navigation = useNavigation();
  const { format } = useWorkspace();

  return (
    <ListRow
      title={title}
      subtitle={format.join(format.time(createdAt), format.code(receiptNumber))}
      trailing={
        <>
          <Text variant="amount">{format.amount(amount)}</Text>
          <SyncStateBadge syncState={syncState} />
        </>
      }
      onPress={() => navigation.navigate('Receipt', { paymentId: id })}
    />
  );
};

export default ReceiptRow;
