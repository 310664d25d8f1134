import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { describeError } from '../../i18n/describeError';

// The server owns the rules for a password. Each of its refusals is shown beside the field that it concerns.
const FIELDS_BY_ERROR_CODE = { wrong_password: 'current', password_too_short: 'new' };

const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { session, device } = useServices();
  const dialog = useDialog();
  const [values, setValues] = useState({ current: '', new: '', repeated: '' });
  const [errors, setErrors] = useState({});

  const handleSubmit = async () => {
    if (values.new !== values.repeated) {
      setErrors({ repeated: t('password.mismatch') });
      return;
    }
    try {
      await session.changePassword({ currentPassword: values.current, newPassword: values.new });
    } catch (error) {
      const field = FIELDS_BY_ERROR_CODE[error.code];
      if (field) setErrors({ [field]: describeError(error, t) });
      else dialog.showError(error, t('password.notChanged'));
      return;
    }
    device.haptics.playSuccess();
    if (navigation.isFocused()) navigation.goBack();
    dialog.inform({
      icon: 'checkmark',
      tone: 'success',
      title: t('password.changed'),
      message: t('password.changedHint'),
    });
  };

  const getFieldProps = (field) => ({
    isPassword: true,
    value: values[field],
    error: errors[field],
    onChangeText: (text) => {
      setValues((previousValues) => ({ ...previousValues, [field]: text }));
      setErrors({});
    },
  });

  return (
    <Screen
      title={t('password.title')}
      footer={<Button label={t('password.submit')} onPress={handleSubmit} />}
    >
      <ScrollContent>
        <Field label={t('password.current')} autoComplete="current-password" {...getFieldProps('current')} />
        <Field
          label={t('password.new')}
          hint={t('password.hint')}
          autoComplete="new-password"
          {...getFieldProps('new')}
        />
        <Field label={t('password.repeated')} autoComplete="new-password" {...getFieldProps('repeated')} />
      </ScrollContent>
    </Screen>
  );
};

export default ChangePasswordScreen;
