import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyableDetailRow } from '../../../components/rows/DetailRow';
import { Text } from '../../../components/text/Text';

const VISIBLE_SUFFIX_LENGTH = 8;

/** A DetailRow for free text, which goes under its label. Renders nothing without `text`. */
export function TextRow({ label, text }) {
  if (!text) return null;
  return (
    <View className="gap-0.5 py-[7px]">
      <Text color="textSecondary">{label}</Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

/** Shows the end of the card processor's long ID, and copies all of it. */
export function ProcessorIdRow({ id }) {
  const { t } = useTranslation();
  return (
    <CopyableDetailRow
      label={t('cases.card.processorRef')}
      value={id.length > VISIBLE_SUFFIX_LENGTH ? `…${id.slice(-VISIBLE_SUFFIX_LENGTH)}` : id}
      copiedText={id}
    />
  );
}
