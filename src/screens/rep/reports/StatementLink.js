import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';

const StatementLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        hasChevron
        icon="reader-outline"
        title={t('reports.statement')}
        subtitle={t('reports.statementHint')}
        onPress={() => navigation.navigate('StatementPicker')}
      />
    </RowGroup>
  );
};

export default StatementLink;
