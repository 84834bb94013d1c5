import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { DecisionSheet } from '../../components/sheets/DecisionSheet';
import { useDeleteRecipientMutation } from '../../services/recipientsApi';

export function DeleteRecipientButton({ recipient: { id, name } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteRecipient] = useDeleteRecipientMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('recipients.deletion.label')}
        onPress={() => setIsSheetVisible(true)}
      />
      <DecisionSheet
        isDestructive
        isVisible={isSheetVisible}
        textKey="recipients.deletion"
        textParams={{ name }}
        onSubmit={() => deleteRecipient(id)}
        findResult={() => deleteRecipient(id)}
        onSuccess={() => navigation.popTo('Recipients', undefined, { merge: true })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
