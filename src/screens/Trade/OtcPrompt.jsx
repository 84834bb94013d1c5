import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { getErrorMessage } from '../../utils/getErrorMessage';

/** Replaces Confirm for an `otc_required` error, and carries the order to the OTC form. */
export function OtcPrompt({ order, error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCumulative = error.params.recentValueAud !== undefined;

  return (
    <>
      <Notice
        tone="neutral"
        icon="briefcase-outline"
        title={t(isCumulative ? 'trade.otc.recentTitle' : 'trade.otc.title')}
        message={
          isCumulative
            ? t('trade.otc.recentMessage', { ...error.params })
            : getErrorMessage(t, error)
        }
      />
      <Button label={t('trade.otc.action')} onPress={() => navigation.navigate('OtcForm', order)} />
    </>
  );
}
