import BCH from 'cryptocurrency-icons/128/color/bch.png';
import BTC from 'cryptocurrency-icons/128/color/btc.png';
import ETH from 'cryptocurrency-icons/128/color/eth.png';
import USDT from 'cryptocurrency-icons/128/color/usdt.png';
import XRP from 'cryptocurrency-icons/128/color/xrp.png';
import { Image, View } from 'react-native';
import { Avatar } from './Avatar';
import { Flag } from './Flag';
import { Logo } from './Logo';

const IMAGES = { BCH, BTC, ETH, USDT, XRP };

/** The icon of a wallet currency: an asset or AUD. An unknown asset gets its initial. */
export function AssetIcon({ asset, size = 40 }) {
  if (asset === 'AUD') return <Flag countryCode="AU" size={size} />;

  const dimensions = { width: size, height: size };
  if (IMAGES[asset]) return <Image aria-hidden source={IMAGES[asset]} style={dimensions} />;
  if (asset !== 'EPT') return <Avatar name={asset} size={size} />;
  return (
    <View className="items-center justify-center rounded-full bg-surfaceDark" style={dimensions}>
      <Logo size={size * 0.62} />
    </View>
  );
}
