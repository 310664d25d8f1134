import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/ListRow';
import SyncStateBadge from '../../../components/SyncStateBadge';
import { useWorkspace } from '../../../context/WorkspaceContext';

/** One of today's cash payments in a list. It opens the receipt. */
const ReceiptRow = ({ title, payment: { id, amount, createdAt, receiptNumber, syncState } }) => {
  const navigation = useNavigation();
  const { format } = useWorkspace();

  return (
    <ListRow
      title={title}
      subtitle={format.time(createdAt)}
      reference={format.code(receiptNumber)}
      value={format.amount(amount)}
      trailing={<SyncStateBadge syncState={syncState} />}
      onPress={() => navigation.navigate('Receipt', { paymentId: id })}
    />
  );
};

export default ReceiptRow;
