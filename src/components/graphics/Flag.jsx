import { Image } from 'react-native';
import AU from '../../../assets/flags/AU.png';
import BF from '../../../assets/flags/BF.png';
import BJ from '../../../assets/flags/BJ.png';
import CD from '../../../assets/flags/CD.png';
import CI from '../../../assets/flags/CI.png';
import CM from '../../../assets/flags/CM.png';
import GH from '../../../assets/flags/GH.png';
import GN from '../../../assets/flags/GN.png';
import KE from '../../../assets/flags/KE.png';
import LR from '../../../assets/flags/LR.png';
import MW from '../../../assets/flags/MW.png';
import RW from '../../../assets/flags/RW.png';
import SN from '../../../assets/flags/SN.png';
import TZ from '../../../assets/flags/TZ.png';
import UG from '../../../assets/flags/UG.png';
import ZM from '../../../assets/flags/ZM.png';

const IMAGES = { AU, BF, BJ, CD, CI, CM, GH, GN, KE, LR, MW, RW, SN, TZ, UG, ZM };

export function Flag({ countryCode, size = 24 }) {
  return (
    <Image
      aria-hidden
      source={IMAGES[countryCode]}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
