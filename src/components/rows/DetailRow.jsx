import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

/**
 * A label and its value. A value that does not fit beside the label moves under it, as
 * does every value with large text.
 */
export function DetailRow({ label, value, valueColor, icon }) {
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('py-[7px]', !isLargeText && 'flex-row flex-wrap items-center gap-x-4')}>
      <Text color="textSecondary" className="max-w-full">
        {label}
      </Text>
      <View className={clsx('max-w-full flex-row items-center gap-1.5', !isLargeText && 'ml-auto')}>
        <Text
          variant="row"
          color={valueColor}
          className={clsx('min-w-0 shrink', !isLargeText && 'text-right')}
        >
          {value}
        </Text>
        {icon ? <Icon name={icon} size={17} color="positive" /> : null}
      </View>
    </View>
  );
}

export function CopyableDetailRow({ label, value, copiedText = value }) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <Pressable
      role="button"
      aria-label={t('common.copyValue', { label, value })}
      onPress={() => copyText(copiedText)}
      className="min-h-11 justify-center active:opacity-60"
    >
      <DetailRow label={label} value={value} icon="copy-outline" />
    </Pressable>
  );
}
