import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../components/layout/LinkCard';
import { Notice } from '../../components/feedback/Notice';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useDeviceServices } from '../../hooks/useDeviceServices';

/** Picks one of the phone's contacts. Without `onNumberPicked`, only the name is used. */
export function ContactPicker({ onNamePicked, onNumberPicked }) {
  const { t } = useTranslation();
  const { pickContact, openSystemSettings } = useDeviceServices();
  const [isDenied, setIsDenied] = useState(false);
  const [numberOptions, setNumberOptions] = useState(null);

  async function chooseContact() {
    const { status, name, phoneNumbers } = await pickContact();
    setIsDenied(status === 'denied');
    if (status !== 'picked') return;

    if (name) onNamePicked(name);
    if (!onNumberPicked) return;
    const uniqueNumbers = [...new Set(phoneNumbers)];
    if (uniqueNumbers.length <= 1) onNumberPicked(uniqueNumbers[0] ?? '');
    else setNumberOptions(uniqueNumbers.map((number) => ({ value: number, label: number })));
  }

  return (
    <>
      <LinkCard
        icon="people-outline"
        title={t('recipients.contacts.choose')}
        subtitle={t('recipients.contacts.hint')}
        onPress={chooseContact}
      />
      {isDenied ? (
        <Notice message={t('recipients.contacts.denied')} onPress={openSystemSettings} />
      ) : null}
      {numberOptions ? (
        <OptionSheet
          isVisible
          title={t('recipients.contacts.chooseNumber')}
          options={numberOptions}
          onChange={onNumberPicked}
          onClose={() => setNumberOptions(null)}
        />
      ) : null}
    </>
  );
}
