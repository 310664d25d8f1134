import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useDialog } from '../../../context/DialogContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { listRepresentatives } from '../../../domain/outlets';
import { useMessageComposer } from '../../../hooks/owner/useMessageComposer';
import { useOutlets } from '../../../hooks/owner/useOutlets';

/** Writes the products of `dueReminders` into a message to the representative. */
const ReorderButton = ({ dueReminders }) => {
  const { t } = useTranslation();
  const { user, format } = useWorkspace();
  const dialog = useDialog();
  const composeMessage = useMessageComposer();
  const outletsQuery = useOutlets();
  const hasDueProducts = dueReminders.length > 0;

  const chooseRepresentative = async () => {
    const representatives = listRepresentatives(outletsQuery.data);
    if (representatives.length === 1) return representatives[0];
    const options = representatives.map(({ id, name, outlets }) => ({
      value: id,
      label: format.join(
        name,
        outlets.length === 1 ? outlets[0].name : t('customers.count', { count: outlets.length }),
      ),
      icon: 'person-outline',
    }));
    const selectedId = await dialog.choose({ title: t('representative.choose'), options });
    return representatives.find(({ id }) => id === selectedId);
  };

  const handlePress = async () => {
    if (!outletsQuery.data) {
      await Promise.all([
        dialog.showError(outletsQuery.error, t('representative.loadFailed')),
        outletsQuery.reload(),
      ]);
      return;
    }
    const representative = await chooseRepresentative();
    if (!representative) return;
    const productLines = dueReminders.map(({ name, sku }) =>
      t('reminders.messageLine', { name: format.productName(name), sku }),
    );
    await composeMessage(
      representative,
      [t('reminders.messageIntro', { name: user.displayName }), ...productLines].join('\n'),
    );
  };

  return (
    <Button
      icon={hasDueProducts ? 'chatbubble-outline' : undefined}
      label={hasDueProducts ? t('reminders.sendMessage') : t('reminders.nothingDue')}
      isDisabled={!hasDueProducts}
      isBusy={!outletsQuery.data && !outletsQuery.error}
      onPress={handlePress}
    />
  );
};

export default ReorderButton;
