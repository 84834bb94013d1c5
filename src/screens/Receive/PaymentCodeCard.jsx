import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Logo } from '../../components/graphics/Logo';
import { Text } from '../../components/text/Text';
import { ThemeProvider } from '../../components/layout/ThemeProvider';
import palettes from '../../constants/colors.json';

const QR_CODE_SIZE = 168;

export function PaymentCodeCard({ name, link }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 rounded-card bg-primary px-5 pb-5 pt-6">
      {/* Scanners need dark modules on a light background in both themes. */}
      <ThemeProvider scheme="light" className="mb-2.5">
        <View
          accessible
          role="img"
          aria-label={t('receive.qrCode')}
          className="items-center justify-center rounded-card bg-surface p-5"
        >
          {/* Error correction level H restores the modules under the logo. */}
          <QRCode value={link} size={QR_CODE_SIZE} color={palettes.light.text} ecl="H" />
          <View className="absolute h-11 w-11 items-center justify-center rounded-full border-[3px] border-surface bg-surfaceDark">
            <Logo size={24} />
          </View>
        </View>
      </ThemeProvider>
      <Text variant="heading" color="onPrimary" className="text-center">
        {name}
      </Text>
      <Text variant="caption" color="onPrimary" className="max-w-64 text-center">
        {t('receive.instructions')}
      </Text>
    </View>
  );
}
