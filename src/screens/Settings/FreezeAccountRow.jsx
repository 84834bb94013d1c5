import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../components/rows/OptionRow';
import { DecisionSheet } from '../../components/sheets/DecisionSheet';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFreezeOwnAccountMutation } from '../../services/helpApi';

export function FreezeAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isFrozen } = useCurrentUser();
  const [freezeOwnAccount] = useFreezeOwnAccountMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // After a lost response, the reloaded user shows that the freeze took effect.
  if (isFrozen && isSheetVisible) setIsSheetVisible(false);

  const rowProps = isFrozen
    ? {
        title: t('home.frozen.title'),
        subtitle: t('help.freeze.frozenCaption'),
        tone: 'negative',
        onPress: () => navigation.navigate('Support'),
      }
    : {
        title: t('help.freeze.action'),
        subtitle: t('help.freeze.caption'),
        onPress: () => setIsSheetVisible(true),
      };

  return (
    <>
      <OptionRow icon="snow-outline" {...rowProps} />
      <DecisionSheet
        isDestructive
        isVisible={isSheetVisible}
        textKey="help.freeze"
        onSubmit={() => freezeOwnAccount()}
        findResult={() => freezeOwnAccount()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
