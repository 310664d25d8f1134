import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Field from '../../../components/Field';
import Sheet from '../../../components/Sheet';
import { MAX_NOTE_LENGTH } from '../../../config/limits';
import { useDevice } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { describeError } from '../../../i18n/describeError';
import { spacing } from '../../../styles/theme';

const COMMON_REASONS = ['closed', 'ownerAway', 'noOrder', 'noTime'];

const SkipSheet = ({ title, stop, onClose }) => {
  const { t } = useTranslation();
  const { visits } = useWorkspace();
  const { haptics } = useDevice();
  const [reason, setReason] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  const handleChange = (text) => {
    setReason(text);
    setErrorMessage(null);
  };

  const handleSubmit = async () => {
    if (reason.trim() === '') {
      setErrorMessage(t('skip.reasonRequired'));
      return;
    }
    try {
      await visits.skip(stop, reason.trim());
      haptics.playSuccess();
      onClose();
    } catch (error) {
      haptics.playError();
      setErrorMessage(describeError(error, t));
    }
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <View style={styles.reasons}>
          {COMMON_REASONS.map((key) => t(`skip.reasons.${key}`)).map((label) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === reason}
              onPress={() => handleChange(label)}
            />
          ))}
        </View>
        <Field
          label={t('skip.reason')}
          value={reason}
          onChangeText={handleChange}
          maxLength={MAX_NOTE_LENGTH}
          error={errorMessage}
        />
        <Button label={t('skip.submit')} onPress={handleSubmit} />
      </ScrollView>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default SkipSheet;
